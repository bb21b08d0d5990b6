import { CameraView, type CameraViewProps } from "expo-camera";
import { useIsFocused } from "expo-router";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionRow, ActionTile } from "@/components/ActionTile";
import { TitleBar } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const FRAME_RADIUS = 24;
const FRAME_SIZES = { square: { width: 240, height: 240 }, wide: { width: 288, height: 112 } };
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];
// Wider than any screen, so that the mask's border covers everything outside the frame.
const MASK_WIDTH = 1000;

interface ViewfinderProps {
  title: string;
  instruction: string;
  hint: string;
  shape: keyof typeof FRAME_SIZES;
  cameraRef?: Ref<CameraView>;
  cameraProps: CameraViewProps;
  /** An ActionTile beside the torch. */
  action: ReactNode;
  hasError?: boolean;
}

/** A full-screen camera preview with a frame to aim with. The camera runs only while in focus. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { title, instruction, hint, shape, cameraRef, cameraProps, action, hasError } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const padding = { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 24 };
  return (
    <View style={[styles.screen, padding, { backgroundColor: colors.header }]}>
      {isFocused && (
        <CameraView
          ref={cameraRef}
          facing="back"
          animateShutter={false}
          enableTorch={isTorchOn}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
          {...cameraProps}
        />
      )}
      <View style={styles.foreground}>
        <TitleBar title={title} />
      </View>
      <Column grow gap={24} align="center" justify="center">
        <View aria-hidden style={FRAME_SIZES[shape]}>
          <View style={[styles.mask, { borderColor: `${colors.header}CC` }]} />
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner, { borderColor: colors.primary }]} />
          ))}
        </View>
        <Column gap={4}>
          <Text variant="title" color="headerText" align="center" maxFontSizeMultiplier={1.4}>
            {instruction}
          </Text>
          <Text variant="caption" color="headerMuted" align="center" maxFontSizeMultiplier={1.4}>
            {hint}
          </Text>
        </Column>
      </Column>
      {(hasMountError || hasError) && <Notice tone="red" message={t("scanner.unavailable")} />}
      <ActionRow>
        <ActionTile
          tone="header"
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {action}
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, overflow: "hidden" },
  foreground: { zIndex: 1 },
  mask: {
    position: "absolute",
    inset: -MASK_WIDTH,
    borderWidth: MASK_WIDTH,
    borderRadius: MASK_WIDTH + FRAME_RADIUS,
    // Without it iOS draws the border into a bitmap of about 150 MB.
    overflow: "hidden",
    pointerEvents: "none",
  },
  corner: {
    position: "absolute",
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: FRAME_RADIUS,
  },
});
