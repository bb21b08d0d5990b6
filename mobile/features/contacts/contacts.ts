/** The phone's contacts, prepared for lists and search. */
import type { DeviceContact } from "@/services/contacts";
import { normalizeSearchText } from "@/utils/search";

import { formatPhoneNumber, normalizeNumber } from "./numbers";

export interface Contact {
  id: string;
  /** The first number, for a contact that has no name. */
  name: string;
  numbers: string[];
  searchName: string;
  section: string;
}

export interface AddressBook {
  contacts: Contact[];
  contactsByNumber: Map<string, Contact>;
}

const CHUNK_SIZE = 100;
const OTHER_SECTION = "#";
const ALPHABET = "abcdefghijklmnopqrstuvwxyzабвгғдеёжзиӣйкқлмнопрстуӯфхҳцчҷшщъыьэюя";

/** Maps `items` in chunks, and lets the screen render between them. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    results.push(...(await Promise.all(items.slice(start, start + CHUNK_SIZE).map(mapItem))));
  }
  return results;
}

/** Orders as ALPHABET does. Intl.Collator crosses into native code for each comparison. */
function buildSortKey(name: string): string {
  return name.replace(/./g, (character) => {
    const index = ALPHABET.indexOf(character);
    return index < 0 ? character : String.fromCharCode(0x80 + index);
  });
}

function prepareContact({ id, ...saved }: DeviceContact): Contact & { sortKey: string } {
  const numbers = [...new Set(saved.numbers.map(normalizeNumber))].filter(Boolean);
  const name = saved.name.normalize("NFC").trim() || formatPhoneNumber(numbers[0] ?? "");
  const lowerCaseName = name.toLowerCase();
  const initial = /^\p{L}/u.exec(name)?.[0].toUpperCase();
  return {
    id,
    name,
    numbers,
    searchName: normalizeSearchText(name),
    section: initial ?? OTHER_SECTION,
    sortKey: (initial ? "0" : "1") + buildSortKey(lowerCaseName),
  };
}

export async function buildAddressBook(deviceContacts: DeviceContact[]): Promise<AddressBook> {
  const contacts = (await mapInChunks(deviceContacts, prepareContact))
    .filter((contact) => contact.numbers.length > 0)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const contactsByNumber = new Map<string, Contact>();
  for (const contact of contacts) {
    for (const number of contact.numbers) {
      if (!contactsByNumber.has(number)) contactsByNumber.set(number, contact);
    }
  }
  return { contacts, contactsByNumber };
}

/** Matches every word of `text` in the name, or its digits in a number. */
export function searchContacts(contacts: Contact[], text: string): Contact[] {
  const words = normalizeSearchText(text).split(" ");
  const digits = /\p{L}/u.test(text) ? "" : normalizeNumber(text);
  return contacts.filter(
    (contact) =>
      words.every((word) => contact.searchName.includes(word)) ||
      (digits !== "" && contact.numbers.some((number) => number.includes(digits))),
  );
}
