/** The keys typed on the keypad: their display, and the contacts that they match. */
import { NATIONAL_DIGIT_COUNT } from "@/constants/market";
import type { Contact } from "@/features/contacts/contacts";
import { formatPhoneNumber, isMsisdn, normalizeNumber } from "@/features/contacts/numbers";
import { formatPhoneInput } from "@/utils/phoneNumbers";

export const MAX_KEY_COUNT = 32;
const MAX_SHORT_CODE_LENGTH = 4;
const MAX_MATCH_COUNT = 20;

const assignToKeys = (groups: string): Record<string, string> =>
  Object.fromEntries(groups.split(" ").map((letters, index) => [index + 2, letters]));

export const LATIN_KEY_LETTERS = assignToKeys("abc def ghi jkl mno pqrs tuv wxyz");
export const CYRILLIC_KEY_LETTERS = assignToKeys("абвг дежз ийкл мноп рсту фхцч шщъы ьэюя");

export interface ContactMatch {
  contact: Contact;
  number: string;
}

export function formatKeys(keys: string): string {
  const isNational =
    /^\d+$/.test(keys) &&
    keys.length > MAX_SHORT_CODE_LENGTH &&
    keys.length <= NATIONAL_DIGIT_COUNT;
  return isNational ? formatPhoneInput(keys) : formatPhoneNumber(keys);
}

/** The keys that dial a normalized number; a national one needs no calling code. */
export function convertToKeys(number: string): string {
  return isMsisdn(number) ? number.slice(-NATIONAL_DIGIT_COUNT) : number.slice(0, MAX_KEY_COUNT);
}

/** Matches the start of a word whose letters are on `keys`. Tajik letters are already folded. */
function buildT9Pattern(keys: string): RegExp | null {
  if (!/^[2-9]+$/.test(keys)) return null;
  const classes = [...keys].map((key) => `[${LATIN_KEY_LETTERS[key]}${CYRILLIC_KEY_LETTERS[key]}]`);
  return new RegExp(`(^|[ (-])${classes.join(" ?")}`);
}

/** Numbers that start with the keys come first, then names, then numbers that contain them. */
export function findMatches(contacts: Contact[], keys: string): ContactMatch[] {
  if (!keys) return [];
  const typedNumber = normalizeNumber(keys);
  const t9Pattern = buildT9Pattern(keys);

  function getRank({ contact, number }: ContactMatch): number {
    if (number === typedNumber) return 0;
    if (number.startsWith(keys) || convertToKeys(number).startsWith(keys)) return 1;
    if (t9Pattern?.test(contact.searchName)) return 2;
    return number.includes(keys) ? 3 : -1;
  }

  const matchesByRank: ContactMatch[][] = [[], [], [], []];
  for (const contact of contacts) {
    for (const number of contact.numbers) {
      const match = { contact, number };
      matchesByRank[getRank(match)]?.push(match);
    }
  }
  return matchesByRank.flat().slice(0, MAX_MATCH_COUNT);
}
