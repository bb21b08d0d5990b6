import type { ReactElement } from "react";

import { HomeScreen } from "@/features/home/HomeScreen";
import { UpcomingSchedules } from "@/features/schedules/UpcomingSchedules";

export default function HomeRoute(): ReactElement {
  return (
    <HomeScreen>
      <UpcomingSchedules />
    </HomeScreen>
  );
}
