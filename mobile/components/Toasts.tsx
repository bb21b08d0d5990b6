import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { RADII, SCREEN_MARGIN } from "@/constants/theme";

import { Notice } from "./Notice";

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1 }) =>
    text1 && (
      <View style={styles.toast}>
        <Notice tone="red" message={text1} />
      </View>
    ),
  success: ({ text1 }) =>
    text1 && (
      <View style={styles.toast}>
        <Notice isAnnounced tone="green" icon={CircleCheck} message={text1} />
      </View>
    ),
};

export function Toasts(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.tile,
    boxShadow: "0 6px 20px rgba(8, 17, 28, 0.25)",
  },
});
