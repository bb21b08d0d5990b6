import Clock from "lucide-react-native/icons/clock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { connectivityStore } from "@/api/connectivity";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatLastUpdated } from "@/utils/dates";

import { Notice } from "./Notice";
import { TextLink } from "./TextLink";

/** Explains why money actions are disabled. It renders nothing while online. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasNetwork = useStore(connectivityStore, (state) => state.hasNetwork);
  if (useIsOnline()) return null;
  const message = t(hasNetwork ? "common.unreachableBanner" : "common.offlineBanner");
  return <Notice tone="amber" icon={WifiOff} message={message} />;
}

interface CachedDataNoticeProps {
  query: { isRefetchError: boolean; dataUpdatedAt: number; refetch: () => unknown };
}

/** Says how old the data is while it cannot be refreshed. */
export function CachedDataNotice({ query }: CachedDataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) return null;
  return (
    <Notice
      tone="neutral"
      icon={Clock}
      message={formatLastUpdated(query.dataUpdatedAt)}
      trailing={isOnline && <TextLink label={t("common.retry")} onPress={() => query.refetch()} />}
    />
  );
}
