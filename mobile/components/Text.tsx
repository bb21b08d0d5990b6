import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: "center" | "right";
  /** Digits of equal width, for amounts in lists and for timers. */
  isTabular?: boolean;
}

// Text that is large already grows less, as it does in the system's own apps.
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_VARIANTS, number>> = {
  display: 1.3,
  heading: 1.5,
  title: 1.8,
};

export function Text(props: TextProps): ReactElement {
  const { variant = "body", weight, color = "text", align, isTabular, style, ...rest } = props;
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...rest}
    />
  );
}
