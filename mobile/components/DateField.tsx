import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { COLOR_SCHEMES } from "@/constants/theme";
import { useServices } from "@/context/environment";
import { useColors } from "@/hooks/useColors";
import type { DateTimeFieldProps } from "@/services/datePicker";

import { Button } from "./Button";
import { Row } from "./Stack";
import { Text } from "./Text";

interface DateFieldProps extends Omit<DateTimeFieldProps, "theme" | "renderTrigger"> {
  /** The value as the button shows it. */
  text: string;
}

/** A label beside the platform's date picker. */
export function DateField({ text, ...pickerProps }: DateFieldProps): ReactElement {
  const { DateTimeField } = useServices().datePicker;
  const theme = useColors() === COLOR_SCHEMES.dark ? "dark" : "light";
  return (
    <Row
      role="group"
      aria-label={pickerProps.label}
      gap={12}
      justify="space-between"
      style={styles.row}
    >
      <Text weight="semibold">{pickerProps.label}</Text>
      <DateTimeField
        {...pickerProps}
        theme={theme}
        renderTrigger={(openPicker) => (
          <Button isCompact variant="secondary" icon={Calendar} label={text} onPress={openPicker} />
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: "wrap" } });
