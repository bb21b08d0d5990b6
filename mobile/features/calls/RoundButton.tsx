import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { COLOR_SCHEMES } from "@/constants/theme";

const { green, red, header, headerFill, headerText } = COLOR_SCHEMES.light;

/** The same in both themes, because they carry white icons and text. */
export const CALL_COLORS = { accept: green, end: red, neutral: headerFill };

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: keyof typeof CALL_COLORS;
  size?: number;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  isLabelHidden?: boolean;
}

export function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon: Icon, label, onPress, tone = "neutral", size = 68, isOn, isDisabled } = props;
  const backgroundColor = isOn ? headerText : CALL_COLORS[tone];
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Column
        align="center"
        justify="center"
        style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
      >
        <Column style={tone === "end" && styles.handsetDown}>
          <Icon size={size * 0.42} color={isOn ? header : headerText} />
        </Column>
      </Column>
      {!props.isLabelHidden && (
        <Text variant="caption" color="headerText" align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 92, alignItems: "center", gap: 8 },
  handsetDown: { transform: [{ rotate: "135deg" }] },
  disabled: { opacity: 0.4 },
});
