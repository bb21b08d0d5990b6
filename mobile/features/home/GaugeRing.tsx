import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { ANIMATION_DURATION_MS } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const SIZE = 88;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GaugeRingProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function GaugeRing({
  fraction,
  color,
  children,
}: PropsWithChildren<GaugeRingProps>): ReactElement {
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS }));
  }, [fraction, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={colors.fill} />
          {fraction > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: "100%",
    maxWidth: SIZE,
    aspectRatio: 1,
    marginBottom: 6,
    alignItems: "center",
    justifyContent: "center",
  },
  drawing: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
});
