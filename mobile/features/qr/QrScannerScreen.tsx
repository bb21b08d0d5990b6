import { useMutation } from "@tanstack/react-query";
import { scanFromURLAsync } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { router, useFocusEffect } from "expo-router";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactElement, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { ActionTile } from "@/components/ActionTile";
import { CameraPermissionGate } from "@/features/payment/CameraPermissionGate";
import { buildQrPaymentRoute } from "@/features/payment/qrRoutes";
import { Viewfinder } from "@/features/payment/Viewfinder";
import { playTapHaptic } from "@/utils/haptics";
import { showErrorToast } from "@/utils/toasts";

export function QrScannerScreen(): ReactElement {
  const { t } = useTranslation();
  // A ref, because several frames can decode a code before the next render.
  const hasScannedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasScannedRef.current = false;
    }, []),
  );

  function openPayment(payload: string): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    playTapHaptic();
    router.push(buildQrPaymentRoute(payload));
  }

  const photoScan = useMutation({
    mutationFn: async () => {
      const photo = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
      if (!photo) return;
      const [code] = await scanFromURLAsync(photo.uri, ["qr"]);
      if (code) openPayment(code.data);
      else showErrorToast(t("qr.noCodeInPhoto"));
    },
    onError: () => showErrorToast(t("qr.photoUnreadable")),
  });
  const photoAction = { label: t("qr.fromPhoto"), onPress: () => photoScan.mutate() };

  return (
    <CameraPermissionGate title={t("qr.title")} reason={t("qr.reason")} alternative={photoAction}>
      <Viewfinder
        title={t("qr.title")}
        instruction={t("qr.instruction")}
        hint={t("qr.hint")}
        shape="square"
        cameraProps={{
          barcodeScannerSettings: { barcodeTypes: ["qr"] },
          onBarcodeScanned: ({ data }) => {
            if (!photoScan.isPending) openPayment(data);
          },
        }}
        action={
          <ActionTile
            tone="header"
            icon={ImageIcon}
            isDisabled={photoScan.isPending}
            {...photoAction}
          />
        }
      />
    </CameraPermissionGate>
  );
}
