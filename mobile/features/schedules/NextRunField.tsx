import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { COLOR_SCHEMES } from "@/constants/theme";
import { useServices } from "@/context/environment";
import { useColors } from "@/hooks/useColors";
import { formatDay, toOperatorTime } from "@/utils/dates";

export const DATE_FORMAT = "YYYY-MM-DD";

interface NextRunFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function NextRunField({ value, onChange }: NextRunFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeField } = useServices().datePicker;
  const theme = useColors() === COLOR_SCHEMES.dark ? "dark" : "light";
  const label = t("schedules.nextDate");
  return (
    <Card style={{ paddingVertical: 8 }}>
      <Row
        role="group"
        aria-label={label}
        gap={12}
        justify="space-between"
        style={{ flexWrap: "wrap" }}
      >
        <Text weight="semibold">{label}</Text>
        <DateTimeField
          isDateOnly
          label={label}
          theme={theme}
          value={toOperatorTime(value).toDate()}
          minimumDate={toOperatorTime().startOf("day").toDate()}
          maximumDate={toOperatorTime().add(1, "year").toDate()}
          onChange={(date) => onChange(toOperatorTime(date.getTime()).format(DATE_FORMAT))}
          renderTrigger={(openPicker) => (
            <Button
              isCompact
              variant="secondary"
              icon={Calendar}
              label={formatDay(value)}
              onPress={openPicker}
            />
          )}
        />
      </Row>
    </Card>
  );
}
