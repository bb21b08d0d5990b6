import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getGetTransactionQueryKey } from "@/api/generated/endpoints";
import type { Transaction } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { OperationTile } from "@/features/payment/OperationTile";
import { getResult, RESULT_STYLES } from "@/features/payment/results";
import { formatNumber } from "@/utils/amounts";
import { formatTime } from "@/utils/dates";

/** Opens the detail with the row's data, so that it shows at once and offline too. */
function openTransaction(transaction: Transaction): void {
  queryClient.setQueryData(getGetTransactionQueryKey(transaction.id), transaction, {
    updatedAt: 0,
  });
  router.push(`/transactions/${transaction.id}`);
}

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const isIncoming = transaction.direction === "in";
  const isSuccessful = transaction.status === "success";
  const result = getResult(transaction);
  const status = isSuccessful ? "" : t(`payment.results.${result}`);
  const kind =
    transaction.kind === "topup_in"
      ? t("history.topUp")
      : t(`common.categories.${transaction.category}`);
  const subtitle = `${kind} · ${formatTime(transaction.createdAt)}`;
  const amount = isIncoming
    ? `+${formatNumber(transaction.amount)}`
    : formatNumber(`-${transaction.total}`);
  return (
    <ListRow
      leading={<OperationTile operation={transaction} />}
      title={transaction.counterparty}
      subtitle={subtitle}
      label={[transaction.counterparty, subtitle, amount, status].filter(Boolean).join(", ")}
      onPress={() => openTransaction(transaction)}
      trailing={
        <Column align="flex-end" gap={2}>
          <Text weight="semibold" isTabular color={isIncoming && isSuccessful ? "green" : "text"}>
            {amount}
          </Text>
          {!isSuccessful && <Badge tone={RESULT_STYLES[result].tone} label={status} />}
        </Column>
      }
    />
  );
}
