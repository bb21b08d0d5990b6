import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceSecurityService } from "./deviceSecurity";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [LocalAuthentication.SecurityLevel.NONE, false],
  [LocalAuthentication.SecurityLevel.SECRET, true],
])("at security level %d, can authenticate: %s", async (level, expected) => {
  jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceSecurityService.canAuthenticate()).toBe(expected);
});

it("prompts with the given texts and leaves the passcode fallback on", async () => {
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceSecurityService.authenticate("Unlock", "Cancel")).toBe(true);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Unlock",
    cancelLabel: "Cancel",
  });
});

it("reports a cancelled prompt as a failure", async () => {
  jest
    .mocked(LocalAuthentication.authenticateAsync)
    .mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await deviceSecurityService.authenticate("Unlock", "Cancel")).toBe(false);
});

it("hides the app switcher's preview with the call that the platform has", async () => {
  await deviceSecurityService.hideInAppSwitcher();

  const isIos = Platform.OS === "ios";
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

it("uses a new key on each Android call, so that a recreated activity is protected", async () => {
  await deviceSecurityService.hideInAppSwitcher();
  await deviceSecurityService.hideInAppSwitcher();

  const keys = jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls.map(([key]) => key);
  expect(new Set(keys).size).toBe(Platform.OS === "ios" ? 0 : 2);
});
