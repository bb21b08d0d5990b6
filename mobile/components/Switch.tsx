import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Touchable } from "./Touchable";

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TRACK_BORDER_WIDTH = 2;
const SLIDE_DURATION_MS = 150;

interface SwitchProps {
  label: string;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  const track = isOn
    ? { backgroundColor: colors.green, borderColor: colors.green }
    : { backgroundColor: colors.fill, borderColor: colors.muted };
  const thumb = { backgroundColor: isOn ? colors.card : colors.muted };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, track]}>
        <Animated.View style={[styles.thumb, thumb, slideStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH),
    borderWidth: TRACK_BORDER_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
