import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Repeat from "lucide-react-native/icons/repeat";
import Share from "lucide-react-native/icons/share";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Card, ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useReceiptEmail } from "@/hooks/useReceiptEmail";

import { getRepeatRestriction, getRepeatRoute } from "./repeatRoutes";
import { useReceiptSharing } from "./useReceiptSharing";

export function TransactionActions({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { share, isSharing } = useReceiptSharing(transaction);
  const email = useReceiptEmail(transaction.id);
  const repeatRoute = getRepeatRoute(transaction);
  const repeatRestriction = getRepeatRestriction(transaction);
  const canSave = ["provider", "phone_balance"].includes(transaction.destination.type);
  const restrictions = [
    repeatRestriction && t(`payment.repeatRestrictions.${repeatRestriction}`),
    !canSave && t("payment.automaticRestriction"),
  ].filter(Boolean);
  const params = { transactionId: transaction.id };
  return (
    <>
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
            icon={Star}
            tone="amber"
            label={t("payment.save")}
            isDisabled={!canSave || !isOnline}
            onPress={() => router.push({ pathname: "/templates/edit", params })}
          />
          <ActionTile
            icon={Repeat}
            tone="green"
            label={t(transaction.status === "failed" ? "payment.tryAgain" : "payment.repeat")}
            isDisabled={!repeatRoute || !isOnline || transaction.status === "pending"}
            onPress={() => repeatRoute && router.push(repeatRoute)}
          />
          <ActionTile
            icon={CalendarSync}
            tone="violet"
            label={t("schedules.makeAutomatic")}
            isDisabled={!canSave || !isOnline}
            onPress={() => router.push({ pathname: "/schedules/new", params })}
          />
        </ActionRow>
        {restrictions.length > 0 && (
          <Text variant="caption" color="muted" align="center">
            {restrictions.join(" ")}
          </Text>
        )}
      </Card>
      <ListCard>
        {transaction.receiptNo ? (
          <ListRow
            leading={<IconTile icon={Mail} tone="blue" />}
            title={t("payment.email")}
            isDisabled={!isOnline || email.isSending}
            onPress={email.send}
          />
        ) : null}
        <ListRow
          leading={<IconTile icon={MessageCircle} tone="green" />}
          title={t("chat.reportProblem")}
          onPress={() => router.push({ pathname: "/chat", params })}
        />
      </ListCard>
    </>
  );
}
