import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RADII } from "@/constants/theme";
import { OperationTile } from "@/features/payment/OperationTile";
import { formatNumber } from "@/utils/amounts";

import type { Attachment } from "./outbox";

interface AttachmentCardProps {
  transaction: Attachment;
  /** In the composer, the control that removes the attachment. */
  removeButton?: ReactNode;
}

export function AttachmentCard({ transaction, removeButton }: AttachmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, counterparty, total, receiptNo } = transaction;
  return (
    <Card isInset={!!removeButton} style={styles.card}>
      <ListRow
        leading={<OperationTile operation={transaction} />}
        title={`${counterparty} · ${formatNumber(total)}`}
        subtitle={receiptNo ? `${t("payment.receiptNo")} ${receiptNo}` : undefined}
        trailing={removeButton ?? false}
        onPress={removeButton ? undefined : () => router.push(`/transactions/${id}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 232, paddingVertical: 0, paddingHorizontal: 10, borderRadius: RADII.tile },
});
