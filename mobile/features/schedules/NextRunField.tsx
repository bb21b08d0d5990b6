import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { DateField } from "@/components/DateField";
import { formatDay, toOperatorTime } from "@/utils/dates";

export const DATE_FORMAT = "YYYY-MM-DD";

interface NextRunFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function NextRunField({ value, onChange }: NextRunFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ paddingVertical: 8 }}>
      <DateField
        isDateOnly
        label={t("schedules.nextDate")}
        text={formatDay(value)}
        value={toOperatorTime(value).toDate()}
        minimumDate={toOperatorTime().startOf("day").toDate()}
        maximumDate={toOperatorTime().add(1, "year").toDate()}
        onChange={(date) => onChange(toOperatorTime(date.getTime()).format(DATE_FORMAT))}
      />
    </Card>
  );
}
