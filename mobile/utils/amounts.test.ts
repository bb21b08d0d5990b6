import { formatNumber, parseAmount, sumAmounts } from "./amounts";
import { applyLanguage } from "./i18n";

afterEach(() => applyLanguage("en"));

it.each([
  ["40", "40.00"],
  ["12.5", "12.50"],
  ["12,50", "12.50"],
  [",5", "0.50"],
  ["40.", "40.00"],
  ["040", "40.00"],
  [" 1 000,50 ", "1000.50"],
  ["1\u00a0000,50", "1000.50"],
  ["1,000.50", "1000.50"],
])("parses %j as %s", (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

it.each([
  ["1,000", "tooManyDecimals"],
  ["1.009", "tooManyDecimals"],
  ["0", "notPositive"],
  ["-5", "notPositive"],
  ["1e3", "notNumber"],
  ["", "empty"],
  ["1234567890", "tooLarge"],
])("rejects %j as %s", (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

it.each([
  ["en", "\u22121,240.50"],
  ["tg", "\u22121\u00a0240,50"],
] as const)("formats a number in %s", (language, expected) => {
  applyLanguage(language);

  expect(formatNumber("-1240.50")).toBe(expected);
});

it("sums amounts without a rounding error", () => {
  expect(sumAmounts(["0.10", "0.20", "1.15"])).toBe("1.45");
});
