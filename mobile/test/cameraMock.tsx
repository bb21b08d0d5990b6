/** Stands in for expo-camera. A test sets `camera.permissionStatus` and fires `barcodeScanned`. */
import type { CameraViewProps } from "expo-camera";
import { type ReactElement, type Ref, useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

export const camera = { permissionStatus: "granted" };

export function useCameraPermissions() {
  const status = camera.permissionStatus;
  return [{ status, granted: status === "granted" }, jest.fn(), jest.fn()];
}

export const scanFromURLAsync = jest.fn();

export function CameraView({
  ref,
  ...props
}: CameraViewProps & { ref?: Ref<object> }): ReactElement {
  const { onCameraReady } = props;
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "file:///frame.jpg" }),
  }));
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  return <View testID="camera" {...props} />;
}
