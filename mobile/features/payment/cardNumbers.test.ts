import { parseCardNumber } from "./cardNumbers";

it.each([
  ["4242 4242 4242 4242", "4242424242424242"],
  ["5555-5555-5555-4444", "5555555555554444"],
  ["6205500000000000004", "6205500000000000004"],
  ["4242 4242 4242 4241", null],
  ["0000 0000 0000 0000", null],
])("parses %j as %j", (text, expected) => {
  expect(parseCardNumber(text)).toBe(expected);
});
