import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";

import { getRepeatRestriction, getRepeatRoute } from "./repeatRoutes";
import { useReceiptSharing } from "./useReceiptSharing";

export function TransactionActions({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { share, isSharing } = useReceiptSharing(transaction);
  const repeatRoute = getRepeatRoute(transaction);
  const repeatRestriction = getRepeatRestriction(transaction);
  return (
    <Card>
      <ActionRow>
        <ActionTile
          icon={Share}
          tone="blue"
          label={t("payment.share")}
          isDisabled={!transaction.receiptNo || isSharing}
          onPress={share}
        />
        <ActionTile
          icon={Repeat}
          tone="green"
          label={t(transaction.status === "failed" ? "payment.tryAgain" : "payment.repeat")}
          isDisabled={!repeatRoute || !isOnline || transaction.status === "pending"}
          onPress={() => repeatRoute && router.push(repeatRoute)}
        />
      </ActionRow>
      {repeatRestriction && (
        <Text variant="caption" color="muted" align="center">
          {t(`payment.repeatRestrictions.${repeatRestriction}`)}
        </Text>
      )}
    </Card>
  );
}
