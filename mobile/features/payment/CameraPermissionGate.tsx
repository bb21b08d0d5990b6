import { useCameraPermissions } from "expo-camera";
import { openSettings } from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { Header } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { StateView } from "@/components/StateView";
import type { Action } from "@/components/TextLink";

interface CameraPermissionGateProps {
  title: string;
  /** Why the screen needs the camera. */
  reason: string;
  /** Another way to do the job. */
  alternative: Action;
}

/** Its children once the camera is allowed; before that, the reason or a link to Settings. */
export function CameraPermissionGate(
  props: PropsWithChildren<CameraPermissionGateProps>,
): ReactNode {
  const { title, reason, alternative, children } = props;
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  useEffect(() => {
    // The user can come back from Settings with a new answer.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.granted) return children;
  const isDenied = permission?.status === "denied";
  const action = isDenied
    ? { label: t("common.openSettings"), onPress: () => void openSettings() }
    : { label: t("scanner.allow"), onPress: () => void requestPermission() };
  return (
    <ScrollScreen header={<Header title={title} />}>
      {permission && (
        <StateView
          icon={isDenied ? CameraOff : Camera}
          title={t(isDenied ? "scanner.deniedTitle" : "scanner.permissionTitle")}
          message={reason}
          action={action}
          secondaryAction={alternative}
        />
      )}
    </ScrollScreen>
  );
}
