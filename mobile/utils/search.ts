// Tajik letters fold to the Russian ones that people type without a Tajik keyboard.
const LETTER_FOLDS: Record<string, string> = {
  ғ: "г",
  ӣ: "и",
  қ: "к",
  ӯ: "у",
  ҳ: "х",
  ҷ: "ч",
  ё: "е",
};

export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[ғӣқӯҳҷё]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}
