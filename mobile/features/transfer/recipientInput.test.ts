import { findMsisdn, formatRecipientInput } from "./recipientInput";

it.each([
  ["Tel: +992 90 123 45 67", "+992901234567"],
  ["Тел.: 90-123-45-67", "+992901234567"],
  ["Open 09:00-18:00\n(+992) 88 700 1122\n(+992) 90 765 4321", "+992887001122"],
  ["4242 4242 4242 4242", null],
  ["Invoice 20270110123456", null],
  ["+7 916 123 45 67", null],
  ["90 123 45", null],
])("finds in %j the number %j", (text, expected) => {
  expect(findMsisdn(text)).toBe(expected);
});

it.each([
  ["+992 90 123 4567", "90 123 4567"],
  ["992901234567", "90 123 4567"],
  ["+992 90 123 45 67", "90 123 4567"],
  ["9762000000084417", "9762 0000 0008 4417"],
  ["5555-5555-5555-4444", "5555 5555 5555 4444"],
])("formats %j, typed one character at a time, as %j", (text, expected) => {
  const typedText = [...text].reduce((value, key) => formatRecipientInput(value + key), "");

  expect(typedText).toBe(expected);
});
