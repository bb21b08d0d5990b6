import type { CameraView } from "expo-camera";
import Keyboard from "lucide-react-native/icons/keyboard";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionTile } from "@/components/ActionTile";
import { useServices } from "@/context/environment";
import { CameraPermissionGate } from "@/features/payment/CameraPermissionGate";
import { defineScreenResult } from "@/features/payment/screenResults";
import { Viewfinder } from "@/features/payment/Viewfinder";
import { playSuccessHaptic } from "@/utils/haptics";
import { goBack } from "@/utils/navigation";

import { findMsisdn } from "./recipientInput";

const FRAME_INTERVAL_MS = 400;
// The default is the sensor's full size, and every frame is decoded into a bitmap.
const FRAME_SIZE = "1920x1080";
// A single capture can fail while the camera focuses or the app is in the background.
const MAX_FAILURE_COUNT = 5;

export const scannedMsisdnResult = defineScreenResult<string>("/scan-number");

function NumberScanner(): ReactElement {
  const { t } = useTranslation();
  const { textRecognition } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (!isCameraReady) return undefined;
    let isActive = true;
    let timer = setTimeout(scanFrame);

    async function scanFrame(): Promise<void> {
      let msisdn: string | null = null;
      try {
        const frame = await cameraRef.current?.takePictureAsync({
          quality: 0.5,
          shutterSound: false,
        });
        if (frame) msisdn = findMsisdn(await textRecognition.consumeFrame(frame.uri));
        setFailureCount(0);
      } catch {
        setFailureCount((count) => count + 1);
      }
      // Without a camera the screen has lost focus, and must not navigate.
      if (!isActive) return;
      if (msisdn && cameraRef.current) {
        playSuccessHaptic();
        scannedMsisdnResult.resolve(msisdn);
      } else {
        timer = setTimeout(scanFrame, FRAME_INTERVAL_MS);
      }
    }

    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [isCameraReady, textRecognition]);

  return (
    <Viewfinder
      title={t("scanner.title")}
      instruction={t("scanner.instruction")}
      hint={t("scanner.hint")}
      shape="wide"
      cameraRef={cameraRef}
      cameraProps={{ pictureSize: FRAME_SIZE, onCameraReady: () => setIsCameraReady(true) }}
      hasError={failureCount >= MAX_FAILURE_COUNT}
      action={
        <ActionTile tone="header" icon={Keyboard} label={t("scanner.type")} onPress={goBack} />
      }
    />
  );
}

export function NumberScannerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraPermissionGate
      title={t("scanner.title")}
      reason={t("scanner.reason")}
      alternative={{ label: t("scanner.type"), onPress: goBack }}
    >
      <NumberScanner />
    </CameraPermissionGate>
  );
}
