/**
 * Pays a quote at most once. Its idempotency key is on disk before the request leaves, and stays
 * there until the server has said whether the quote has a transaction.
 */
import { randomUUID } from "expo-crypto";
import { z } from "zod/v3";

import { convertToApiError } from "@/api/errors";
import { cancelQuote, submitPayment, submitTransfer } from "@/api/generated/endpoints";
import type { PaymentRequest, Quote, Transaction } from "@/api/generated/endpoints.schemas";
import { defineStoredValue } from "@/utils/storage";

export const storedSubmissions = defineStoredValue({
  scope: "account",
  name: "submissions",
  schema: z.array(z.object({ quoteId: z.string(), idempotencyKey: z.string() })),
  defaultValue: [],
});

/** Quotes that an open confirmation may still retry. Recovery leaves them alone. */
const retryableQuoteIds = new Set<string>();

function forgetSubmission(quoteId: string): Promise<void> {
  retryableQuoteIds.delete(quoteId);
  return storedSubmissions.set(storedSubmissions.get().filter((item) => item.quoteId !== quoteId));
}

/** Resolves with the quote's transaction, or with null once the quote can never have one. */
export async function resolveSubmission(quoteId: string): Promise<Transaction | null> {
  let transaction: Transaction | null = null;
  try {
    ({ transaction } = await cancelQuote(quoteId));
  } catch (error) {
    // The server purges a quote that expired unpaid.
    if (convertToApiError(error).code !== "not_found") throw error;
  }
  await forgetSubmission(quoteId);
  return transaction;
}

export type Credentials = Pick<PaymentRequest, "otp" | "pin">;

function sendQuote(quote: Quote, credentials: Credentials, key: string): Promise<Transaction> {
  const { id: quoteId, source, destination } = quote;
  const headers = { "Idempotency-Key": key };
  return destination.type === "card" || destination.type === "recipient_wallet"
    ? submitTransfer({ quoteId, cardToken: source.cardToken, pin: credentials.pin }, headers)
    : submitPayment({ quoteId, ...credentials }, headers);
}

/** `credentials` are sent and never stored. */
export async function submitQuote(
  quote: Quote,
  credentials: Credentials = {},
): Promise<Transaction> {
  const quoteId = quote.id;
  const submissions = storedSubmissions.get();
  const previousSubmission = submissions.find((item) => item.quoteId === quoteId);
  const idempotencyKey = previousSubmission?.idempotencyKey ?? randomUUID();
  retryableQuoteIds.add(quoteId);
  if (!previousSubmission)
    await storedSubmissions.set([...submissions, { quoteId, idempotencyKey }]);

  try {
    const transaction = await sendQuote(quote, credentials, idempotencyKey);
    await forgetSubmission(quoteId);
    return transaction;
  } catch (error) {
    if (!convertToApiError(error).isRefusal) throw error;
    // A refused retry says nothing about the first attempt, which may still arrive.
    const transaction = previousSubmission
      ? await resolveSubmission(quoteId)
      : await forgetSubmission(quoteId);
    if (transaction) return transaction;
    throw error;
  }
}

/** Hands the unanswered submissions of a closed confirmation to recovery. */
export function abandonSubmissions(): void {
  retryableQuoteIds.clear();
}

export function listAbandonedQuoteIds(): string[] {
  return storedSubmissions
    .get()
    .map((item) => item.quoteId)
    .filter((quoteId) => !retryableQuoteIds.has(quoteId));
}
