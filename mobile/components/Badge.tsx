import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Text } from "./Text";

const MAX_COUNT = 99;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="small" weight="semibold" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count. It renders nothing for 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.red }, style]}>
      <Text variant="small" weight="bold" color="card" maxFontSizeMultiplier={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 8 },
  count: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    borderRadius: 9,
    alignItems: "center",
    justifyContent: "center",
  },
});
