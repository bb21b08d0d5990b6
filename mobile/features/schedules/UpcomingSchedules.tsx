import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { useHome } from "@/features/lines/useHome";

import { ScheduleRow } from "./ScheduleRow";

/** Home's "Coming up". */
export function UpcomingSchedules(): ReactElement | null {
  const { t } = useTranslation();
  const schedules = useHome().data?.upcomingSchedules ?? [];
  if (schedules.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("schedules.comingUp")}
        action={{ label: t("common.all"), onPress: () => router.push("/schedules") }}
      />
      <ListCard>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} isUpcoming />
        ))}
      </ListCard>
    </>
  );
}
