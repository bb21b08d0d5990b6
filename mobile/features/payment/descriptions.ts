import type { Conversion, Quote, Source, Transaction } from "@/api/generated/endpoints.schemas";
import type { Detail } from "@/components/DetailRow";
import { CURRENCY } from "@/constants/market";
import { formatAccountNumber } from "@/utils/accountNumbers";
import { formatMoney, isPositiveAmount } from "@/utils/amounts";
import { formatDateTime } from "@/utils/dates";
import { i18n } from "@/utils/i18n";

export type Operation = Quote | Transaction;

export function describeCounterparty({
  counterparty,
  accountNumber,
}: Pick<Operation, "counterparty" | "accountNumber">): string {
  return accountNumber ? `${counterparty} · ${formatAccountNumber(accountNumber)}` : counterparty;
}

export function isOutgoingTransfer({ category, direction }: Operation): boolean {
  return category === "transfers" && direction === "out";
}

/** The label of the button that accepts `quote`. */
export function describeAction(quote: Quote): string {
  const amount = formatMoney(quote.total);
  if (isOutgoingTransfer(quote)) return i18n.t("payment.send", { amount });
  const isMove = quote.direction === "in" && quote.source.type !== "card";
  return i18n.t(isMove ? "payment.move" : "payment.pay", { amount });
}

export function listConversionDetails({ amount, currency, rate }: Conversion): Detail[] {
  return [
    { label: i18n.t("payment.theyReceive"), value: formatMoney(amount, currency) },
    { label: i18n.t("payment.rate"), value: `1 ${CURRENCY} = ${formatMoney(rate, currency)}` },
  ];
}

export function describeSource(source: Source): string {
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

function removeAbsentDetails(details: (Detail | false | null | undefined | "")[]): Detail[] {
  return details.filter((detail) => !!detail);
}

/** The rows that a confirmation and a receipt share. */
export function listOperationDetails(operation: Operation): Detail[] {
  const { holderName, amount, fee, source, cashback } = operation;
  const { conversion, plate, surcharge } = operation.destination;
  const isFromAnotherUser = operation.kind === "wallet_transfer" && operation.direction === "in";
  const earnsCashback = !("status" in operation) || operation.status === "success";
  return removeAbsentDetails([
    holderName && { label: i18n.t("payment.holder"), value: holderName },
    plate && { label: i18n.t("payment.plate"), value: plate },
    conversion && { label: i18n.t("payment.country"), value: conversion.countryName },
    ...(conversion ? listConversionDetails(conversion) : []),
    { label: i18n.t("payment.amount"), value: formatMoney(amount) },
    isPositiveAmount(surcharge) && {
      label: i18n.t("payment.surcharge"),
      value: formatMoney(surcharge),
    },
    { label: i18n.t("payment.fee"), value: formatMoney(fee) },
    !isFromAnotherUser && { label: i18n.t("payment.from"), value: describeSource(source) },
    earnsCashback &&
      isPositiveAmount(cashback) && {
        label: i18n.t("common.cashback"),
        value: `+${formatMoney(cashback)}`,
        color: "green",
      },
  ]);
}

export function listTransactionDetails(transaction: Transaction): Detail[] {
  const { createdAt, receiptNo, withheldCashback } = transaction;
  return removeAbsentDetails([
    ...listOperationDetails(transaction),
    isPositiveAmount(withheldCashback) && {
      label: i18n.t("payment.withheldCashback"),
      value: formatMoney(`-${withheldCashback}`),
    },
    { label: i18n.t("payment.date"), value: formatDateTime(createdAt) },
    receiptNo && { label: i18n.t("payment.receiptNo"), value: receiptNo },
  ]);
}
