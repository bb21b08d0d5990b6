import { useTranslation } from "react-i18next";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { usePdfSharing } from "@/hooks/usePdfSharing";
import { formatMoney } from "@/utils/amounts";

import { describeCounterparty, listTransactionDetails } from "./descriptions";
import { getResult } from "./results";

/** The shared receipt leaves out the wallet's balance, which is not the recipient's business. */
export function useReceiptSharing(transaction: Transaction): ReturnType<typeof usePdfSharing> {
  const { t } = useTranslation();
  return usePdfSharing(() => ({
    fileName: `navo-receipt-${transaction.receiptNo}.pdf`,
    title: t("payment.receiptNo"),
    details: [
      [t("payment.status"), t(`payment.results.${getResult(transaction)}`)],
      [t("payment.recipient"), describeCounterparty(transaction)],
      ...listTransactionDetails(transaction).map(({ label, value }): [string, string] => [
        label,
        value,
      ]),
      [t("payment.total"), formatMoney(transaction.total)],
    ],
  }));
}
