import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { Platform } from "react-native";

import { OPERATOR_TIME_ZONE } from "@/constants/market";
import { i18n } from "@/utils/i18n";

export interface DateTimeFieldProps {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  isDateOnly?: boolean;
  theme: "light" | "dark";
  /** Android limits only the day, so the time can lie outside the limits. */
  onChange: (value: Date) => void;
  /** The control that opens the picker, where the platform has none of its own. */
  renderTrigger: (openPicker: () => void) => ReactNode;
}

export interface DatePickerService {
  /** Picks a day and a time in the operator's time zone. */
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

function AndroidDateTimeField(props: DateTimeFieldProps): ReactNode {
  const { value, minimumDate, maximumDate, onChange } = props;
  function openTimePicker(day: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: day,
      is24Hour: true,
      timeZoneName: OPERATOR_TIME_ZONE,
      onValueChange: (_event, time) => onChange(time),
    });
  }
  return props.renderTrigger(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      timeZoneName: OPERATOR_TIME_ZONE,
      onValueChange: (_event, day) => (props.isDateOnly ? onChange(day) : openTimePicker(day)),
    }),
  );
}

function IosDateTimeField(props: DateTimeFieldProps): ReactElement {
  return (
    <DateTimePicker
      mode={props.isDateOnly ? "date" : "datetime"}
      display="compact"
      aria-label={props.label}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      timeZoneName={OPERATOR_TIME_ZONE}
      locale={i18n.language}
      themeVariant={props.theme}
      onValueChange={(_event, time) => props.onChange(time)}
    />
  );
}

export const deviceDatePickerService: DatePickerService = {
  DateTimeField: Platform.OS === "ios" ? IosDateTimeField : AndroidDateTimeField,
};
