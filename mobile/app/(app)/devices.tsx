import type { ReactElement } from "react";

import { DevicesScreen } from "@/features/more/DevicesScreen";
import { SecurityOptions } from "@/features/security/SecurityOptions";

export default function DevicesRoute(): ReactElement {
  return (
    <DevicesScreen>
      <SecurityOptions />
    </DevicesScreen>
  );
}
