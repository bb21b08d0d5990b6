import { Image } from "expo-image";
import { Redirect } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { goBack } from "@/utils/navigation";

import { useOpenedPhoto } from "./openPhoto";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** A photo on the whole screen, with pinch, pan and double-tap zoom. */
export function PhotoScreen(): ReactElement {
  const source = useOpenedPhoto((state) => state.source);
  const { scrim } = useColors();
  const { top } = useSafeAreaInsets();
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(x: number, y: number): { x: number; y: number } {
    "worklet";
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set(limitOffset(offset.get().x + changeX, offset.get().y + changeY)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  if (!source) return <Redirect href="/chat" />;
  return (
    <View style={[styles.fill, { backgroundColor: scrim }]}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={source}
            accessibilityLabel={t("chat.photo")}
            contentFit="contain"
            style={styles.fill}
          />
        </Animated.View>
      </GestureDetector>
      <View style={[styles.close, { top: top + 8 }]}>
        <IconButton icon={X} label={t("common.close")} onPress={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  close: { position: "absolute", left: SCREEN_MARGIN },
});
