import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { type ColorName, RADII, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws the bare icon in this colour, instead of the tile that the navy header uses. */
  color?: ColorName;
  hasDot?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: Icon, label, onPress, color, hasDot, isDisabled, isLoading } = props;
  const colors = useColors();
  const iconColor = colors[color ?? "headerText"];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        !color && { backgroundColor: colors.headerFill },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon size={21} color={iconColor} />
      )}
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.card,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
  dot: { position: "absolute", top: 9, right: 10, width: 9, height: 9, borderRadius: 5 },
});
