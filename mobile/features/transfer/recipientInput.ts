import { NATIONAL_DIGIT_COUNT } from "@/constants/market";
import { formatCardInput, parseCardNumber } from "@/features/payment/cardNumbers";
import { formatPhoneInput, parseMsisdn } from "@/utils/phoneNumbers";

export type RecipientInput = { msisdn: string } | { cardNumber: string };

export function parseRecipientInput(text: string): RecipientInput | null {
  const msisdn = parseMsisdn(text);
  if (msisdn) return { msisdn };
  const cardNumber = parseCardNumber(text);
  return cardNumber ? { cardNumber } : null;
}

/** Groups the digits as a phone number while they can still become one, and as a card otherwise. */
export function formatRecipientInput(text: string): string {
  const digits = text.replace(/[\s-]/g, "");
  if (!/^\d+$/.test(digits) || parseMsisdn(text)) return formatPhoneInput(text);
  const canBecomeMsisdn =
    digits.length < NATIONAL_DIGIT_COUNT && parseMsisdn(digits.padEnd(NATIONAL_DIGIT_COUNT, "5"));
  return canBecomeMsisdn ? formatPhoneInput(digits) : formatCardInput(digits);
}

/** The first valid national number. A run of digits counts only whole, so part of a card never does. */
export function findMsisdn(scannedText: string): string | null {
  const digitRuns = scannedText.match(/\+?\d[\d ()-]*\d/g) ?? [];
  return digitRuns.map((run) => parseMsisdn(run.replace(/[^\d+]/g, ""))).find(Boolean) ?? null;
}
