import { type ReactElement, useEffect } from "react";

import { refreshAccountData } from "@/api/queryClient";
import { useServices } from "@/context/environment";
import { useSocketEvent } from "@/hooks/useSocketEvent";

import { openNotification } from "./openNotification";
import { PushPermissionSheet } from "./PushPermissionSheet";
import { useLanguageReport, usePushTokenReport } from "./useDeviceReports";

export function PushListener(): ReactElement {
  const { push } = useServices();
  usePushTokenReport();
  useLanguageReport();
  useSocketEvent("notification:new", () => void refreshAccountData());
  useEffect(
    () =>
      push.onMessage(({ data, isOpened }) => {
        if (isOpened) openNotification(data.route, data.notificationId);
      }),
    [push],
  );
  return <PushPermissionSheet />;
}
