import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/Touchable";
import { SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckRow(props: PropsWithChildren<CheckRowProps>): ReactElement {
  const { label, isChecked, onChange, isDisabled, children } = props;
  const colors = useColors();
  const Icon = isChecked ? SquareCheck : Square;
  const uncheckedColor = isDisabled ? colors.border : colors.muted;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon size={24} color={isChecked ? colors.green : uncheckedColor} style={styles.icon} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: SIZES.touchTarget },
  icon: { flexShrink: 0 },
});
