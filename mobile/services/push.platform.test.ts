import * as Notifications from "expo-notifications";

import { devicePushService } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "native-token" }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// The mocks return only the fields that the service reads.
const getPermissions = Notifications.getPermissionsAsync as jest.Mock;
const getLastResponse = Notifications.getLastNotificationResponse as jest.Mock; // as above

it.each([
  [{ granted: true, canAskAgain: true }, "granted", "native-token"],
  [{ granted: false, canAskAgain: true }, "undetermined", null],
  [{ granted: false, canAskAgain: false }, "denied", null],
])("reads %j as %s", async (status, expectedPermission, expectedToken) => {
  getPermissions.mockResolvedValue(status);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
  expect(await devicePushService.register()).toBe(expectedToken);
});

it("reports the tap that launched the app, and clears it", () => {
  const data = { route: "/devices" };
  getLastResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();

  devicePushService.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ data, isOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
