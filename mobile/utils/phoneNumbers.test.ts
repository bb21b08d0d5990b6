import { formatPhoneInput, parseMsisdn } from "./phoneNumbers";

const CASES: [string, string | null][] = [
  ["901234567", "+992901234567"],
  ["+992 90 123 4567", "+992901234567"],
  ["992901234567", "+992901234567"],
  ["(+992) 90-123-45-67", "+992901234567"],
  ["810992901234567", "+992901234567"],
  ["00992901234567", "+992901234567"],
  ["\u202a+992 90 123 4567\u202c", "+992901234567"],
  ["001234567", "+992001234567"],
  ["881234567", "+992881234567"],
  ["90123456", null],
  ["9012345678", null],
  ["+79161234567", null],
];

it.each(CASES)("parses %j as %s", (text, expected) => {
  expect(parseMsisdn(text)).toBe(expected);
});

it.each(CASES)("gives %j the same result when it is typed key by key", (text, expected) => {
  const fieldText = [...text].reduce((typed, key) => formatPhoneInput(typed + key), "");

  expect(parseMsisdn(fieldText)).toBe(expected);
});
