import { useEffect } from "react";

import { ApiError } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useStoredValue } from "@/hooks/useStoredValue";
import { i18n } from "@/utils/i18n";
import { showErrorToast } from "@/utils/toasts";

import { openReceipt } from "./openReceipt";
import {
  abandonSubmissions,
  listAbandonedQuoteIds,
  resolveSubmission,
  storedSubmissions,
} from "./submissions";
import { QUOTE_QUERY_NAME } from "./useQuote";

const RECOVERY_INTERVAL_MS = 1000;

let isRecovering = false;

async function recoverSubmissions(): Promise<void> {
  if (isRecovering) return;
  isRecovering = true;
  try {
    for (const quoteId of listAbandonedQuoteIds()) {
      const transaction = await resolveSubmission(quoteId);
      if (transaction) {
        openReceipt(transaction);
      } else {
        showErrorToast(i18n.t("payment.notSent"));
        await queryClient.invalidateQueries({ queryKey: [QUOTE_QUERY_NAME] });
      }
    }
  } catch (error) {
    // After a failed request the submission stays stored, and the next interval asks again.
    if (!(error instanceof ApiError)) throw error;
  } finally {
    isRecovering = false;
  }
}

/** Finds out what became of a payment whose answer never arrived, also after a relaunch. */
export function PaymentRecovery(): null {
  const hasSubmissions = useStoredValue(storedSubmissions).length > 0;
  const isOnline = useIsOnline();
  useEffect(() => abandonSubmissions, []);
  useEffect(() => {
    if (!hasSubmissions || !isOnline) return undefined;
    const timer = setInterval(() => void recoverSubmissions(), RECOVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasSubmissions, isOnline]);
  return null;
}
