import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Card } from "@/components/Card";
import { useIsOnline } from "@/hooks/useIsOnline";

export function QuickActions({ msisdn }: { msisdn: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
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
          icon={ReceiptText}
          tone="blue"
          label={t("home.pay")}
          isDisabled={isOffline}
          onPress={() => router.push("/providers")}
        />
      </ActionRow>
    </Card>
  );
}
