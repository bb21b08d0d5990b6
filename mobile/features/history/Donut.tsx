import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { CATEGORY_STYLES } from "@/constants/categories";
import { ANIMATION_DURATION_MS } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { type Category, findSegmentAt, type Segment } from "./segments";

const SIZE = 144;
const STROKE_WIDTH = 19;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2 - 1;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 3;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface DonutProps {
  segments: Segment[];
  /** The figures, for a screen reader. */
  label: string;
  onSelect: (category: Category) => void;
}

export function Donut({
  segments,
  label,
  onSelect,
  children,
}: PropsWithChildren<DonutProps>): ReactElement {
  const colors = useColors();
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: ANIMATION_DURATION_MS }),
      ),
    );
  }, [label, progress]);
  // A ring in the card's colour covers the segments, and withdraws clockwise.
  const coverProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (2 - progress.get()),
  }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const segment = findSegmentAt(segments, x - CENTER, y - CENTER);
      if (segment && Math.hypot(x - CENTER, y - CENTER) > RADIUS - STROKE_WIDTH)
        onSelect(segment.category);
    });

  return (
    <GestureDetector gesture={tap}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.donut}>
        <View style={styles.drawing}>
          <Svg width={SIZE} height={SIZE}>
            {segments.length === 0 && <Circle {...CIRCLE} stroke={colors.fill} />}
            {segments.map(({ category, start, end }) => (
              <Circle
                key={category}
                {...CIRCLE}
                stroke={CATEGORY_STYLES[category].chartColor}
                strokeDasharray={[
                  0,
                  start * CIRCUMFERENCE,
                  (end - start) * CIRCUMFERENCE - gap,
                  CIRCUMFERENCE,
                ]}
              />
            ))}
            <AnimatedCircle
              {...CIRCLE}
              stroke={colors.card}
              strokeWidth={STROKE_WIDTH + 2}
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={coverProps}
            />
          </Svg>
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  donut: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
});
