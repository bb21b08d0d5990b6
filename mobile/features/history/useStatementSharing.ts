import { useTranslation } from "react-i18next";

import { getGetHomeQueryOptions, getStatement } from "@/api/generated/endpoints";
import { queryClient } from "@/api/queryClient";
import { CURRENCY } from "@/constants/market";
import { describeCounterparty } from "@/features/payment/descriptions";
import { getResult } from "@/features/payment/results";
import { usePdfSharing } from "@/hooks/usePdfSharing";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatDateTime } from "@/utils/dates";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { formatMonth } from "./months";
import { sumTotals } from "./SpendingChart";
import { formatSignedAmount } from "./TransactionRow";

export function useStatementSharing(month: string): ReturnType<typeof usePdfSharing> {
  const { t } = useTranslation();
  return usePdfSharing(async () => {
    const [{ items, totals }, { line }] = await Promise.all([
      getStatement({ month }),
      queryClient.ensureQueryData(getGetHomeQueryOptions()),
    ]);
    return {
      fileName: `navo-statement-${month}.pdf`,
      title: t("history.statement"),
      details: [
        [t("common.phoneNumber"), formatMsisdn(line.msisdn)],
        [t("history.month"), formatMonth(month)],
        [t("history.spent"), formatMoney(sumTotals(totals))],
        ...totals.map(({ category, total }): [string, string] => [
          t(`common.categories.${category}`),
          formatMoney(total),
        ]),
      ],
      table: {
        columns: [
          { title: t("payment.date") },
          { title: t("history.operation") },
          { title: t("payment.status") },
          { title: t("payment.fee"), isNumeric: true },
          { title: `${t("payment.total")}, ${CURRENCY}`, isNumeric: true },
        ],
        rows: items.map((transaction) => [
          formatDateTime(transaction.createdAt),
          describeCounterparty(transaction),
          t(`payment.results.${getResult(transaction)}`),
          formatNumber(transaction.fee),
          formatSignedAmount(transaction),
        ]),
      },
    };
  });
}
