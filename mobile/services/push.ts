import * as Notifications from "expo-notifications";

import { i18n } from "@/utils/i18n";
import { needsBanner } from "@/utils/pushBanners";

/** "denied" means that only the system's Settings can grant it. */
export type PushPermission = "granted" | "undetermined" | "denied";

export interface PushMessage {
  /** From the server: `type`, `route` and, for an inbox notification, `notificationId`. */
  data: Record<string, unknown>;
  /** True when the user tapped it; false when it arrived while the app was open. */
  isOpened: boolean;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves with the APNs or FCM token, or null without the permission. It never prompts. */
  register(): Promise<string | null>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

// Must equal `defaultChannel` of the expo-notifications plugin in app.json.
const ANDROID_CHANNEL_ID = "default";

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

/** Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("notifications.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePushService: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async register() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    await createChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onMessage(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async ({ request }) => {
        const isShown = needsBanner(request.content.data ?? {});
        // Android shows no banner for a silent notification.
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener({ data: notification.request.content.data ?? {}, isOpened: true });
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener(({ request }) =>
        listener({ data: request.content.data ?? {}, isOpened: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
