/** Amounts are decimal strings, as in the API. Arithmetic uses integer minor units. */
import { CURRENCY } from "@/constants/market";

import { i18n } from "./i18n";

export type AmountError = "empty" | "notNumber" | "notPositive" | "tooManyDecimals" | "tooLarge";
export type ParsedAmount =
  { amount: string; error?: never } | { amount?: never; error: AmountError };

const MAX_INTEGER_DIGITS = 9;
const NO_BREAK_SPACE = "\u00a0";
const MINUS_SIGN = "\u2212";
const GROUPED_AMOUNT_PATTERN = /^\d{1,3}(,\d{3})+\.\d*$/;

export function parseAmount(text: string): ParsedAmount {
  let compact = text.replace(/\s/g, "");
  if (compact === "") return { error: "empty" };
  if (GROUPED_AMOUNT_PATTERN.test(compact)) compact = compact.replaceAll(",", "");

  const match = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(compact);
  if (!match) return { error: "notNumber" };
  const [, sign, digits = "", decimals = ""] = match;
  const integer = digits.replace(/^0+/, "");
  if (decimals.length > 2) return { error: "tooManyDecimals" };
  if (integer.length > MAX_INTEGER_DIGITS) return { error: "tooLarge" };
  if (sign || Number(integer + decimals) === 0) return { error: "notPositive" };
  return { amount: `${integer || "0"}.${decimals.padEnd(2, "0")}` };
}

export function toMinorUnits(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function sumAmounts(amounts: string[]): string {
  return (amounts.reduce((sum, amount) => sum + toMinorUnits(amount), 0) / 100).toFixed(2);
}

export function isPositiveAmount(amount: string | null | undefined): amount is string {
  return toMinorUnits(amount ?? "0") > 0;
}

/** Groups digits for the current language and keeps the decimals as given. */
export function formatNumber(value: string | number): string {
  const [groupSeparator, decimalSeparator] =
    i18n.language === "en" ? [",", "."] : [NO_BREAK_SPACE, ","];
  const [integer = "", decimals] = String(value).split(".");
  const grouped = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator).replace("-", MINUS_SIGN);
  return decimals ? grouped + decimalSeparator + decimals : grouped;
}

export function formatMoney(amount: string, currency: string = CURRENCY): string {
  return formatNumber(amount) + NO_BREAK_SPACE + currency;
}

/** The text that an amount field starts with: "40.00" becomes "40". */
export function formatAmountInput(amount: string): string {
  return amount.replace(/\.00$/, "");
}
