import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListSchedules } from "@/api/generated/endpoints";
import type { Schedule } from "@/api/generated/endpoints.schemas";
import { Header } from "@/components/Header";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";

/** Renders the screen of the schedule that the route names, once the list has loaded. */
export function ScheduleLoader({
  children,
}: {
  children: (schedule: Schedule) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const schedules = useListSchedules();
  const schedule = schedules.data?.find((item) => item.id === id);
  if (schedule) return children(schedule);
  return (
    <ScrollScreen header={<Header title={t("schedules.title")} />}>
      <QueryView query={schedules}>
        {() => !schedules.isFetching && <Redirect href="/schedules" />}
      </QueryView>
    </ScrollScreen>
  );
}
