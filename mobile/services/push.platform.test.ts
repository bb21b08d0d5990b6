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
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// The mocks return only the fields that the service reads.
const getPermissions = Notifications.getPermissionsAsync as jest.Mock;
const getLastResponse = Notifications.getLastNotificationResponse as jest.Mock; // as above

function buildNotification(data: object): Notifications.Notification {
  return { request: { content: { data } } } as Notifications.Notification; // as above
}

beforeEach(() => jest.clearAllMocks());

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
  getLastResponse.mockReturnValueOnce({ notification: buildNotification(data) });
  const listener = jest.fn();

  devicePushService.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ data, isOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("creates the channel before it asks for the permission", async () => {
  await devicePushService.requestPermission();

  const [channelOrder] = jest.mocked(Notifications.setNotificationChannelAsync).mock
    .invocationCallOrder;
  const [requestOrder = 0] = jest.mocked(Notifications.requestPermissionsAsync).mock
    .invocationCallOrder;
  expect(channelOrder).toBeLessThan(requestOrder);
});

it("reports a push that arrives in the open app as not opened", () => {
  const data = { type: "payment_failed" };
  const listener = jest.fn();
  devicePushService.onMessage(listener);

  jest
    .mocked(Notifications.addNotificationReceivedListener)
    .mock.lastCall?.[0](buildNotification(data));

  expect(listener.mock.calls).toEqual([[{ data, isOpened: false }]]);
});

it.each([
  ["payment_failed", true],
  ["incoming_call", false],
])("shows a banner for %s in the open app: %s", async (type, expected) => {
  devicePushService.onMessage(jest.fn());
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(buildNotification({ type }));

  expect(behavior).toMatchObject({ shouldShowBanner: expected, shouldPlaySound: expected });
});

it("removes both native listeners when it unsubscribes", () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(Notifications.addNotificationReceivedListener).mockReturnValue(subscription);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mockReturnValue(subscription);

  devicePushService.onMessage(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
