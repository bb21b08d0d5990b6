// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import i18next from "i18next";
import moment from "moment";
import "moment/locale/ru";
import "moment/locale/tg";
import { initReactI18next } from "react-i18next";

import type { Language } from "@/constants/market";
import { en } from "@/locales/en";
import { ru } from "@/locales/ru";
import { tg } from "@/locales/tg";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ru: { translation: ru }, tg: { translation: tg } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native renders strings as text.
  interpolation: { escapeValue: false },
});
// moment's Tajik months after a day end in an izafet ("8 январи"), which needs "соли 2027" after it.
moment.updateLocale("tg", { months: moment.localeData("tg").months() });
moment.locale("en");

export const i18n = i18next;

export function applyLanguage(language: Language): void {
  moment.locale(language);
  void i18next.changeLanguage(language);
}
