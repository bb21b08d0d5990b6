import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schedule } from "@/api/generated/endpoints.schemas";
import { AmountColumn } from "@/components/AmountColumn";
import { CategoryTile } from "@/components/CategoryTile";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/constants/theme";
import { formatNumber } from "@/utils/amounts";
import { formatShortDate } from "@/utils/dates";
import { i18n } from "@/utils/i18n";

const STATUS_TONES = {
  active: "green",
  retrying: "amber",
  paused: "neutral",
  failed: "red",
} as const;

export function describeStatus({ status, firstShortfallOn }: Schedule): {
  label: string;
  tone: Tone;
} {
  const shownStatus = status === "active" && firstShortfallOn ? "retrying" : status;
  return { label: i18n.t(`schedules.statuses.${shownStatus}`), tone: STATUS_TONES[shownStatus] };
}

interface ScheduleRowProps {
  schedule: Schedule;
  /** Home's row, which shows a status only when something is wrong. */
  isUpcoming?: boolean;
}

export function ScheduleRow({ schedule, isUpcoming }: ScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const date = formatShortDate(schedule.nextRun);
  const frequency = t(`schedules.frequencies.${schedule.frequency}`);
  const timing = isUpcoming
    ? t("schedules.automaticOn", { date })
    : t("schedules.nextOn", { frequency, date });
  const subtitle = schedule.status === "active" ? timing : frequency;
  const amount =
    schedule.mode === "fixed" ? formatNumber(schedule.amount) : t("schedules.modes.full_bill");
  const status = describeStatus(schedule);
  return (
    <ListRow
      leading={<CategoryTile category={schedule.category} />}
      title={schedule.name}
      subtitle={subtitle}
      label={[schedule.name, subtitle, amount, status.label].join(", ")}
      trailing={
        <AmountColumn text={amount} badge={(!isUpcoming || schedule.problem !== null) && status} />
      }
      onPress={() => router.push(`/schedules/${schedule.id}`)}
    />
  );
}
