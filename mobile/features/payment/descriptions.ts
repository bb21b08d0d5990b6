import type { Quote, Source, Transaction } from "@/api/generated/endpoints.schemas";
import type { Detail } from "@/components/DetailRow";
import { formatAccountNumber } from "@/utils/accountNumbers";
import { formatMoney, isPositiveAmount } from "@/utils/amounts";
import { formatDateTime } from "@/utils/dates";
import { i18n } from "@/utils/i18n";

export type Operation = Quote | Transaction;

export function describeCounterparty({ counterparty, accountNumber }: Operation): string {
  return accountNumber ? `${counterparty} · ${formatAccountNumber(accountNumber)}` : counterparty;
}

function describeSource(source: Source): string {
  switch (source.type) {
    case "wallet":
      return i18n.t("common.wallet");
    case "phone_balance":
      return i18n.t("common.phoneBalance");
    case "card":
      return source.cardName ?? "";
    case "cashback":
      return i18n.t("common.cashback");
  }
}

function removeAbsentDetails(details: (Detail | false | null | "")[]): Detail[] {
  return details.filter((detail) => !!detail);
}

/** The rows that a confirmation and a receipt share. */
export function listOperationDetails(operation: Operation): Detail[] {
  const { holderName, amount, fee, source, cashback } = operation;
  const earnsCashback = !("status" in operation) || operation.status === "success";
  return removeAbsentDetails([
    holderName && { label: i18n.t("payment.holder"), value: holderName },
    { label: i18n.t("payment.amount"), value: formatMoney(amount) },
    { label: i18n.t("payment.fee"), value: formatMoney(fee) },
    { label: i18n.t("payment.from"), value: describeSource(source) },
    earnsCashback &&
      isPositiveAmount(cashback) && {
        label: i18n.t("common.cashback"),
        value: `+${formatMoney(cashback)}`,
        color: "green",
      },
  ]);
}

export function listTransactionDetails(transaction: Transaction): Detail[] {
  const { createdAt, receiptNo } = transaction;
  return removeAbsentDetails([
    ...listOperationDetails(transaction),
    { label: i18n.t("payment.date"), value: formatDateTime(createdAt) },
    receiptNo && { label: i18n.t("payment.receiptNo"), value: receiptNo },
  ]);
}
