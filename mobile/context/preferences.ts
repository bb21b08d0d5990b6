import { getLocales } from "expo-localization";
import { z } from "zod/v3";

import { refreshAccountData } from "@/api/queryClient";
import { type Language, LANGUAGES } from "@/constants/market";
import { applyLanguage } from "@/utils/i18n";
import { defineStoredValue } from "@/utils/storage";

export const APPEARANCES = ["system", "light", "dark"] as const;

const storedLanguage = defineStoredValue({
  scope: "device",
  name: "language",
  schema: z.enum(LANGUAGES).nullable(),
  defaultValue: null,
});

export const storedAppearance = defineStoredValue({
  scope: "device",
  name: "appearance",
  schema: z.enum(APPEARANCES),
  defaultValue: "system",
});

export const storedAreBalancesHidden = defineStoredValue({
  scope: "device",
  name: "areBalancesHidden",
  schema: z.boolean(),
  defaultValue: false,
});

export function getLanguage(): Language {
  const deviceLanguages = getLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode),
  );
  return storedLanguage.get() ?? deviceLanguages[0] ?? "en";
}

export async function changeLanguage(language: Language): Promise<void> {
  const write = storedLanguage.set(language);
  applyLanguage(language);
  // Provider names and other server text arrive in the request's language.
  void refreshAccountData();
  await write;
}
