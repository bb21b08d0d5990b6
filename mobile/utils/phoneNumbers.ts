import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import { CALLING_CODE, REGION_CODE } from "@/constants/market";

/** Returns the E.164 form of a valid number of any country, or null. */
export function parsePhoneNumber(text: string): string | null {
  const number = parsePhoneNumberFromString(text, REGION_CODE);
  if (number?.isValid()) return number.number;
  const trimmedText = text.trim();
  return trimmedText.startsWith("00") ? parsePhoneNumber(`+${trimmedText.slice(2)}`) : null;
}

/** Returns the E.164 form of a valid national number, or null. */
export function parseMsisdn(text: string): string | null {
  const number = parsePhoneNumber(text);
  return number?.startsWith(CALLING_CODE) ? number : null;
}

function groupNationalDigits(digits: string): string {
  return [digits.slice(0, 2), digits.slice(2, 5), digits.slice(5)].join(" ").trim();
}

/** "+992901234567" becomes "90 123 4567". */
export function formatNationalNumber(msisdn: string): string {
  return groupNationalDigits(msisdn.slice(CALLING_CODE.length));
}

/** "+992901234567" becomes "+992 90 123 4567". */
export function formatMsisdn(msisdn: string): string {
  return `${CALLING_CODE} ${formatNationalNumber(msisdn)}`;
}

/** Groups a national number as it is typed, and reduces a pasted one to its national digits. */
export function formatPhoneInput(text: string): string {
  const msisdn = parseMsisdn(text);
  if (msisdn) return formatNationalNumber(msisdn);
  return /^[\d ]*$/.test(text) ? groupNationalDigits(text.replaceAll(" ", "")) : text;
}
