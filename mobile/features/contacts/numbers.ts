import { AsYouType } from "libphonenumber-js/max";

import { CALLING_CODE, NATIONAL_DIGIT_COUNT } from "@/constants/market";
import { formatMsisdn, parsePhoneNumber } from "@/utils/phoneNumbers";

const MSISDN_LENGTH = CALLING_CODE.length + NATIONAL_DIGIT_COUNT;

/** The E.164 form of a valid number; otherwise the characters that a dialer accepts. */
export function normalizeNumber(text: string): string {
  const keys = text.replace(/[^\d+*#]/g, "").replace(/(?!^)\+/g, "");
  return /[*#]/.test(keys) ? keys : (parsePhoneNumber(text) ?? keys);
}

/** Whether a normalized number is a national one. */
export function isMsisdn(number: string): boolean {
  return number.startsWith(CALLING_CODE) && number.length === MSISDN_LENGTH;
}

export function formatPhoneNumber(number: string): string {
  if (/[*#]/.test(number) || !number.startsWith("+")) return number;
  return number.startsWith(CALLING_CODE)
    ? formatMsisdn(number).trim()
    : new AsYouType().input(number);
}
