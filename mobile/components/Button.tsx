import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, RADII, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "fill", foreground: "text" },
  tinted: { background: "amberTint", foreground: "amber" },
  danger: { background: "redTint", foreground: "red" },
  link: { background: null, foreground: "blue" },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = "primary",
    icon: Icon,
    isCompact,
    isDisabled,
    isLoading,
  } = props;
  const colors = useColors();
  const { background } = VARIANTS[variant];
  const foreground = isDisabled ? "muted" : VARIANTS[variant].foreground;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { minHeight: isCompact || !background ? SIZES.touchTarget : SIZES.button },
        background && { backgroundColor: colors[isDisabled ? "fill" : background] },
        props.style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <>
          {Icon && <Icon size={20} color={colors[foreground]} />}
          <Text
            weight="semibold"
            color={foreground}
            align="center"
            style={[styles.label, !isCompact && background && styles.largeLabel]}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
});
