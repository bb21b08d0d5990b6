import { type ComponentProps, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { ListCard } from "./Card";
import { Column, Row } from "./Stack";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  radius?: number;
  isOnHeader?: boolean;
}

export function Skeleton({ width, height, radius = 6, isOnHeader }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = isOnHeader ? colors.headerFill : colors.border;
  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}

/** Groups skeletons into one element that a screen reader calls "Loading". */
export function SkeletonGroup(props: ComponentProps<typeof Column>): ReactElement {
  const { t } = useTranslation();
  return <Column accessible role="progressbar" aria-label={t("common.loading")} {...props} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={12} style={styles.row}>
            <Skeleton width={42} height={42} radius={RADII.tile} />
            <Column grow gap={8}>
              <Skeleton width="55%" height={14} />
              <Skeleton width="35%" height={11} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
