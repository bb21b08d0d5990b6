import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Home } from "@/api/generated/endpoints.schemas";
import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Card } from "@/components/Card";
import { useIsOnline } from "@/hooks/useIsOnline";

export function QuickActions({ home }: { home: Home | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const msisdn = home?.line.msisdn;
  return (
    <Card>
      <ActionRow>
        <ActionTile
          icon={Plus}
          tone="primary"
          label={t("home.topUp")}
          isDisabled={isOffline}
          onPress={() => router.push({ pathname: "/top-up", params: { msisdn } })}
        />
        <ActionTile
          icon={ArrowRightLeft}
          tone="blue"
          label={t("transfer.title")}
          isDisabled={isOffline}
          onPress={() => router.push("/transfer")}
        />
        <ActionTile
          icon={ScanLine}
          tone="violet"
          label={t("qr.title")}
          isDisabled={isOffline}
          onPress={() => router.push("/qr")}
        />
        <ActionTile
          icon={MessageCircle}
          tone="green"
          label={t("chat.action")}
          badgeCount={home?.unreadMessageCount}
          onPress={() => router.push("/chat")}
        />
      </ActionRow>
    </Card>
  );
}
