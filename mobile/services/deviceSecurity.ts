import { randomUUID } from "expo-crypto";
import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export interface DeviceSecurityService {
  /** Whether the phone has biometrics or a passcode set up. */
  canAuthenticate(): Promise<boolean>;
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  authenticate(promptMessage: string, cancelLabel: string): Promise<boolean>;
  hideInAppSwitcher(): Promise<void>;
}

const FULL_BLUR_INTENSITY = 1;

export const deviceSecurityService: DeviceSecurityService = {
  canAuthenticate: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  authenticate: async (promptMessage, cancelLabel) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage, cancelLabel })).success,
  // Android blanks the preview only with FLAG_SECURE, which also blocks screenshots.
  // A recreated activity needs the flag again, and the module ignores a key that it has seen.
  hideInAppSwitcher: () =>
    Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(randomUUID()),
};
