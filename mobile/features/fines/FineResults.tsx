import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Fine, Transaction } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { PaymentSteps } from "@/features/payment/PaymentSteps";
import { getResult, type Result, RESULT_STYLES } from "@/features/payment/results";
import { useTransaction } from "@/features/payment/useTransaction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatMoney } from "@/utils/amounts";

export type FineResult = { fine: Fine } & ({ transaction: Transaction } | { refusal: string });

interface ResultRowProps {
  fine: Fine;
  result: Result;
  reason: string | null;
  onPress?: () => void;
}

function ResultRow({ fine, result, reason, onPress }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const status = `${t(`payment.results.${result}`)} · ${formatMoney(fine.amount)}`;
  useAnnouncement(`${fine.violation}. ${status}`);
  return (
    <ListRow
      leading={<IconTile icon={RESULT_STYLES[result].icon} tone={RESULT_STYLES[result].tone} />}
      title={fine.violation}
      subtitle={reason ? `${status}\n${reason}` : status}
      onPress={onPress}
    />
  );
}

function TransactionRow(props: { fine: Fine; transaction: Transaction }): ReactElement {
  const transaction = useTransaction(props.transaction.id).data ?? props.transaction;
  return (
    <ResultRow
      fine={props.fine}
      result={getResult(transaction)}
      reason={transaction.failureReason}
      onPress={() => router.push(`/transactions/${transaction.id}`)}
    />
  );
}

export function FineResults({ results }: { results: FineResult[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<Header title={t("fines.title")} />}
      footer={<Button label={t("common.done")} onPress={router.dismissAll} />}
    >
      <PaymentSteps stepIndex={2} />
      <ListCard>
        {results.map((item) =>
          "transaction" in item ? (
            <TransactionRow key={item.fine.decreeNo} {...item} />
          ) : (
            <ResultRow
              key={item.fine.decreeNo}
              fine={item.fine}
              result="failed"
              reason={item.refusal}
            />
          ),
        )}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t("fines.receiptHint")}
      </Text>
    </ScrollScreen>
  );
}
