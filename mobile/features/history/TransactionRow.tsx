import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { AmountColumn } from "@/components/AmountColumn";
import { ListRow } from "@/components/ListRow";
import { openTransaction } from "@/features/payment/openTransaction";
import { OperationTile } from "@/features/payment/OperationTile";
import { getResult, RESULT_STYLES } from "@/features/payment/results";
import { formatNumber } from "@/utils/amounts";
import { formatTime } from "@/utils/dates";

export function formatSignedAmount({ direction, amount, total }: Transaction): string {
  return direction === "in" ? `+${formatNumber(amount)}` : formatNumber(`-${total}`);
}

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const isSuccessful = transaction.status === "success";
  const result = getResult(transaction);
  const status = isSuccessful ? "" : t(`payment.results.${result}`);
  const isTopUp = transaction.kind === "topup_in" || transaction.kind === "cashback";
  const kind = isTopUp ? t("history.topUp") : t(`common.categories.${transaction.category}`);
  const subtitle = `${transaction.templateId ? t("history.automatic") : kind} · ${formatTime(transaction.createdAt)}`;
  const amount = formatSignedAmount(transaction);
  return (
    <ListRow
      leading={<OperationTile operation={transaction} />}
      title={transaction.counterparty}
      subtitle={subtitle}
      label={[transaction.counterparty, subtitle, amount, status].filter(Boolean).join(", ")}
      onPress={() => openTransaction(transaction)}
      trailing={
        <AmountColumn
          text={amount}
          color={transaction.direction === "in" && isSuccessful ? "green" : "text"}
          badge={!isSuccessful && { tone: RESULT_STYLES[result].tone, label: status }}
        />
      }
    />
  );
}
