export const REGION_CODE = "TJ";
export const CALLING_CODE = "+992";
export const CURRENCY = "TJS";
export const NATIONAL_DIGIT_COUNT = 9;
export const OPERATOR_TIME_ZONE = "Asia/Dushanbe";
/** The time zone has no daylight saving time. */
export const OPERATOR_UTC_OFFSET_MINUTES = 300;

export const LANGUAGES = ["en", "ru", "tg"] as const;
export type Language = (typeof LANGUAGES)[number];
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ru: "Русский",
  tg: "Тоҷикӣ",
};
