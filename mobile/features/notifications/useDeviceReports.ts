/** Tells the server the push token and the language when they change, so a launch sends neither. */
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { setPushToken, updateProfile } from "@/api/generated/endpoints";
import { useServices } from "@/context/environment";
import { getLanguage } from "@/context/preferences";
import { defineStoredValue } from "@/utils/storage";

import { usePushPermission } from "./usePushPermission";

const storedReportedToken = defineStoredValue({
  scope: "account",
  name: "reportedPushToken",
  schema: z.string().nullable(),
  defaultValue: null,
});

const storedReportedLanguage = defineStoredValue({
  scope: "account",
  name: "reportedLanguage",
  schema: z.string().nullable(),
  defaultValue: null,
});

// As queries, the reports run again on reconnection and when the app returns to the foreground.
const REPORT_OPTIONS = { meta: { isTransient: true }, staleTime: 0, gcTime: 0 };

export function usePushTokenReport(): void {
  const { push } = useServices();
  const { permission } = usePushPermission();
  useQuery({
    queryKey: ["pushTokenReport"],
    enabled: permission === "granted",
    queryFn: async () => {
      const token = await push.register();
      if (token && token !== storedReportedToken.get()) {
        await setPushToken({ token });
        await storedReportedToken.set(token);
      }
      return token;
    },
    ...REPORT_OPTIONS,
  });
}

export function useLanguageReport(): void {
  const { i18n } = useTranslation();
  useQuery({
    queryKey: ["languageReport", i18n.language],
    queryFn: async () => {
      const language = getLanguage();
      // Sign-in itself reports the first language.
      const reportedLanguage = storedReportedLanguage.get() ?? language;
      if (language !== reportedLanguage) {
        // Until the request succeeds, the server's language is unknown.
        await storedReportedLanguage.set("");
        await updateProfile({ language });
      }
      await storedReportedLanguage.set(language);
      return language;
    },
    ...REPORT_OPTIONS,
  });
}
