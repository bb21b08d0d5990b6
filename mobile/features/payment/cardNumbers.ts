import type { Card } from "@/api/generated/endpoints.schemas";
import { i18n } from "@/utils/i18n";
import { preventLineBreaks } from "@/utils/lineBreaks";

/** Returns the digits of a number that passes the Luhn check, or null. */
export function parseCardNumber(text: string): string | null {
  const digits = text.replace(/[\s-]/g, "");
  if (!/^[1-9]\d{12,18}$/.test(digits)) return null;
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (1 + (index % 2));
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return checksum % 10 === 0 ? digits : null;
}

export function formatCardInput(text: string): string {
  return text.replace(/\D/g, "").replace(/(\d{4})(?=\d)/g, "$1 ");
}

export function formatCardName(card: Card): string {
  return `${card.scheme} ${preventLineBreaks(card.maskedPan)}`;
}

export function formatExpiry({ expMonth, expYear }: Card): string {
  return `${String(expMonth).padStart(2, "0")}/${String(expYear).slice(-2)}`;
}

export function describeExpiry(card: Card): string {
  return i18n.t(card.isExpired ? "cards.expiredOn" : "cards.expiresOn", {
    date: formatExpiry(card),
  });
}
