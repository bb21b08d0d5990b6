import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, RADII, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { CountBadge } from "./Badge";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Palette = Record<"track" | "thumb" | "text" | "selectedText", ColorName>;

const PAGE_PALETTE: Palette = {
  track: "fill",
  thumb: "selectedSegment",
  text: "muted",
  selectedText: "text",
};
const HEADER_PALETTE: Palette = {
  track: "headerFill",
  thumb: "headerText",
  text: "headerMuted",
  selectedText: "header",
};

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: LucideIcon; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const colors = useColors();
  const palette = props.isOnHeader ? HEADER_PALETTE : PAGE_PALETTE;
  return (
    <Row
      role="tablist"
      align="stretch"
      style={[styles.track, { backgroundColor: colors[palette.track] }]}
    >
      {props.options.map(({ value, label, icon: Icon, badgeCount = 0 }) => {
        const isSelected = value === props.value;
        const color = isSelected ? palette.selectedText : palette.text;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors[palette.thumb] }]}
          >
            {Icon && <Icon size={16} color={colors[color]} />}
            <Text
              weight="semibold"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { minHeight: SIZES.touchTarget, padding: TRACK_PADDING, borderRadius: RADII.tile },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 4,
    borderRadius: RADII.tile - TRACK_PADDING,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
