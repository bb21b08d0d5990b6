import { useLocalSearchParams } from "expo-router";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { DetailRow } from "@/components/DetailRow";
import { Hero, TitleBar } from "@/components/Header";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { useBalanceMask } from "@/hooks/useBalanceMask";
import { formatMoney } from "@/utils/amounts";
import { goBack } from "@/utils/navigation";

import { listTransactionDetails } from "./descriptions";
import { ResultNotice } from "./ResultNotice";
import { ResultSummary } from "./ResultSummary";
import { TransactionActions } from "./TransactionActions";
import { useTransaction } from "./useTransaction";

interface TransactionScreenProps {
  /** The last step of a payment, which ends with Done instead of a back button. */
  isReceipt?: boolean;
}

export function TransactionScreen({ isReceipt }: TransactionScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useTransaction(useLocalSearchParams<{ id: string }>().id);
  const maskBalance = useBalanceMask();
  const hero = (
    <Hero>
      {!isReceipt && <TitleBar title={t("payment.steps.details")} />}
      {isReceipt && !query.data && <TitleBar isRoot title={t("payment.steps.receipt")} />}
      {query.data && <ResultSummary transaction={query.data} />}
    </Hero>
  );
  const footer = isReceipt && <Button label={t("common.done")} onPress={goBack} />;
  return (
    <ScrollScreen hero={hero} footer={footer} onRefresh={query.refetch}>
      <CachedDataNotice query={query} />
      <QueryView query={query}>
        {(transaction) => (
          <>
            <ResultNotice transaction={transaction} onRefresh={() => void query.refetch()} />
            <Card>
              {listTransactionDetails(transaction).map((detail) => (
                <DetailRow key={detail.label} {...detail} />
              ))}
              {isReceipt && transaction.walletBalanceAfter && (
                <DetailRow
                  label={t("payment.walletBalance")}
                  value={maskBalance(formatMoney(transaction.walletBalanceAfter))}
                />
              )}
            </Card>
            <TransactionActions transaction={transaction} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
