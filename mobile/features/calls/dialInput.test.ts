import { buildAddressBook } from "@/features/contacts/contacts";

import { findMatches, formatKeys } from "./dialInput";

it.each([
  ["112", "112"],
  ["90765", "90 765"],
  ["907654321", "90 765 4321"],
  ["+99290765", "+992 90 765"],
  ["+79161234567", "+7 916 123 45 67"],
  ["*100#", "*100#"],
])("formats %s as %s", (keys, expected) => {
  expect(formatKeys(keys)).toBe(expected);
});

it.each([
  ["927", ["Zarina"]],
  ["7258", ["Ҷамшед Қодиров"]],
  ["453", ["Ҷамшед Қодиров"]],
  ["4321", ["Zarina"]],
  ["992907654321", ["Zarina"]],
  ["*1", []],
])("keys %s match %j", async (keys, expectedNames) => {
  const { contacts } = await buildAddressBook([
    { id: "1", name: "Zarina", numbers: ["90 765 4321"] },
    { id: "2", name: "Ҷамшед Қодиров", numbers: ["985112233"] },
  ]);

  expect(findMatches(contacts, keys).map(({ contact }) => contact.name)).toEqual(expectedNames);
});
