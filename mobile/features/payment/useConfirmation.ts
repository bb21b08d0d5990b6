import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { ApiError } from "@/api/errors";
import { requestPaymentOtp } from "@/api/generated/endpoints";
import type { OtpChallenge, Quote } from "@/api/generated/endpoints.schemas";
import { playErrorHaptic, playTapHaptic } from "@/utils/haptics";

import { openReceipt } from "./openReceipt";
import { abandonSubmissions, type Credentials, submitQuote } from "./submissions";
import type { QuoteQuery } from "./useQuote";

interface Confirmation {
  /** The quote that the user accepted, while it waits for a code or PIN or is being sent. */
  acceptedQuote: Quote | undefined;
  step: "summary" | "otp" | "pin";
  otpResendAt: string | undefined;
  error: ApiError | null;
  isBusy: boolean;
  isOutcomeUnknown: boolean;
  acceptQuote(quote: Quote): void;
  submit(quote: Quote, credentials: Credentials): Promise<unknown>;
  resendOtp(quote: Quote): Promise<OtpChallenge>;
  closeSheet(): void;
}

function isCredentialError(error: ApiError): boolean {
  return /^(otp|pin)_/.test(error.code);
}

/** The steps from accepting a quote to its receipt. */
export function useConfirmation(quoteQuery: QuoteQuery, onClose: () => void): Confirmation {
  const [unauthorizedQuote, setUnauthorizedQuote] = useState<Quote>();
  const [sentOtp, setSentOtp] = useState<{ quoteId: string; resendAt: string }>();
  const [error, setError] = useState<ApiError | null>(null);

  function returnToSummary(cause: ApiError): void {
    playErrorHaptic();
    setError(cause);
    setUnauthorizedQuote(undefined);
    // The user sees the new figures, and confirms again.
    if (cause.isRefusal && !isCredentialError(cause)) quoteQuery.refetch();
  }

  const submission = useMutation({
    mutationFn: (input: { quote: Quote; credentials: Credentials }) =>
      submitQuote(input.quote, input.credentials),
    onSuccess: (transaction) => {
      onClose();
      openReceipt(transaction);
    },
    onError: (cause) => {
      // An open code or PIN entry shows its own errors.
      if (!unauthorizedQuote || !isCredentialError(cause)) returnToSummary(cause);
    },
  });
  const otpRequest = useMutation({
    mutationFn: (quote: Quote) => requestPaymentOtp(quote.id),
    onSuccess: ({ resendAt }, quote) => {
      setSentOtp({ quoteId: quote.id, resendAt });
      setUnauthorizedQuote(quote);
    },
    onError: (cause) => {
      if (!unauthorizedQuote || cause.code === "quote_expired") returnToSummary(cause);
    },
  });
  const isOutcomeUnknown = submission.isError && !submission.error.isRefusal;
  const sentQuote =
    isOutcomeUnknown || submission.isPending ? submission.variables.quote : undefined;
  const authorizationStep = unauthorizedQuote?.requiresOtp ? "otp" : "pin";

  function acceptQuote(quote: Quote): void {
    playTapHaptic();
    setError(null);
    // A retry must send what the unanswered request sent.
    if (isOutcomeUnknown) submission.mutate(submission.variables);
    else if (quote.requiresOtp && sentOtp?.quoteId !== quote.id) otpRequest.mutate(quote);
    else if (quote.requiresOtp || quote.requiresPin) setUnauthorizedQuote(quote);
    else submission.mutate({ quote, credentials: {} });
  }

  function closeSheet(): void {
    abandonSubmissions();
    submission.reset();
    setUnauthorizedQuote(undefined);
    setError(null);
    onClose();
  }

  return {
    acceptedQuote: unauthorizedQuote ?? sentQuote,
    step: unauthorizedQuote ? authorizationStep : "summary",
    otpResendAt: sentOtp?.resendAt,
    error,
    isBusy: submission.isPending || otpRequest.isPending,
    isOutcomeUnknown,
    acceptQuote,
    submit: (quote, credentials) => submission.mutateAsync({ quote, credentials }),
    resendOtp: otpRequest.mutateAsync,
    closeSheet,
  };
}
