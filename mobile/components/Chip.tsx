import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_MARGIN, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.selected, borderColor: colors.selected }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors]}>
        <Text variant="caption" weight="semibold" color={isSelected ? "headerText" : "text"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, from one screen edge to the other. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  chip: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: 20, borderWidth: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  rowContent: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
});
