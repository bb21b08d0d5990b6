import { type Href, router } from "expo-router";

import { markNotificationsRead } from "@/api/generated/endpoints";
import { refreshAccountData } from "@/api/queryClient";

function isAppRoute(route: unknown): route is Href {
  return typeof route === "string" && /^\/(?!\/)/.test(route);
}

/** Opens the notification's screen, and marks it read if `unreadId` names an inbox row. */
export function openNotification(route: unknown, unreadId: unknown): void {
  if (isAppRoute(route)) router.navigate(route);
  if (typeof unreadId !== "string") return;
  // After a failure the notification stays unread, which the inbox shows.
  void Promise.allSettled([
    markNotificationsRead({ notificationId: unreadId }).then(refreshAccountData),
  ]);
}
