import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { updateSchedule } from "@/api/generated/endpoints";
import { toOperatorTime } from "@/utils/dates";

import { DATE_FORMAT } from "./NextRunField";
import { ScheduleForm } from "./ScheduleForm";
import { ScheduleLoader } from "./ScheduleLoader";

export function EditScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const today = toOperatorTime().format(DATE_FORMAT);
  const tomorrow = toOperatorTime().add(1, "day").format(DATE_FORMAT);
  return (
    <ScheduleLoader>
      {(schedule) => {
        const { id, frequency, mode, nextRun } = schedule;
        return (
          <ScheduleForm
            title={t("schedules.editTitle")}
            payee={schedule}
            initialTerms={{ frequency, mode, nextRun: nextRun < today ? tomorrow : nextRun }}
            saveSchedule={(terms) => updateSchedule(id, terms)}
          />
        );
      }}
    </ScheduleLoader>
  );
}
