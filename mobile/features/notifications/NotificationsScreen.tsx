import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import * as Linking from "expo-linking";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  getListNotificationsQueryKey,
  listNotifications,
  markNotificationsRead,
} from "@/api/generated/endpoints";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { refreshAccountData } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { StateView } from "@/components/StateView";
import { useHome } from "@/features/lines/useHome";
import { formatCreationDay } from "@/utils/dates";
import { showErrorToast } from "@/utils/toasts";

import { NotificationRow } from "./NotificationRow";
import { usePushPermission } from "./usePushPermission";

function PermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  if (!permission || permission === "granted") return null;
  const isDenied = permission === "denied";
  return (
    <Card style={{ paddingTop: 4, gap: 0 }}>
      <ListRow
        leading={<IconTile icon={BellOff} tone="amber" />}
        title={t("notifications.offTitle")}
        subtitle={t("notifications.offMessage")}
      />
      <Button
        isCompact
        variant="tinted"
        label={t(isDenied ? "common.openSettings" : "notifications.turnOn")}
        onPress={() => void (isDenied ? Linking.openSettings() : requestPermission())}
      />
    </Card>
  );
}

function MarkAllButton(): ReactElement | null {
  const { t } = useTranslation();
  const unreadCount = useHome().data?.unreadNotificationCount;
  const request = useMutation({
    mutationFn: () => markNotificationsRead({}),
    onSuccess: refreshAccountData,
    onError: (error) => showErrorToast(error.message),
  });
  if (unreadCount === 0) return null;
  return (
    <IconButton
      icon={CheckCheck}
      label={t("notifications.markAllRead")}
      isLoading={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useInfiniteQuery({
    queryKey: getListNotificationsQueryKey(),
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
    ...CURSOR_PAGINATION_OPTIONS,
  });
  return (
    <Screen header={<Header title={t("notifications.title")} actions={<MarkAllButton />} />}>
      <PagedList
        query={notifications}
        getGroupTitle={formatCreationDay}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        header={
          <>
            <CachedDataNotice query={notifications} />
            <PermissionCard />
          </>
        }
        empty={
          <StateView
            icon={Bell}
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
