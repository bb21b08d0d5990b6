import { CALLING_CODE } from "@/constants/market";

import { formatMsisdn } from "./phoneNumbers";

/** Formats the number beside a counterparty: a phone number, or digits in groups of four. */
export function formatAccountNumber(accountNumber: string): string {
  if (accountNumber.startsWith(CALLING_CODE)) return formatMsisdn(accountNumber);
  return /^(\d{4}){2,}$/.test(accountNumber)
    ? accountNumber.replace(/(\d{4})(?=\d)/g, "$1 ")
    : accountNumber;
}
