import { createQuote } from "@/api/generated/endpoints";
import type { Destination, Quote, Source } from "@/api/generated/endpoints.schemas";
import { type FormQuery, useFormQuery } from "@/hooks/useFormQuery";
import { isPositiveAmount, parseAmount } from "@/utils/amounts";
import { getServerTime } from "@/utils/clock";

export interface QuoteQuery extends FormQuery<Quote> {
  isShortOfFunds: boolean;
  /** The server refused the amount, so the amount field shows the error. */
  hasAmountError: boolean;
}

export const QUOTE_QUERY_NAME = "quote";

export function hasQuoteExpired(quote: Quote): boolean {
  return Date.parse(quote.expiresAt) <= getServerTime();
}

/** The server's price for a form's current input. The fee is never computed on the device. */
export function useQuote(
  source: Source | null,
  destination: Destination | null,
  amountText = "",
): QuoteQuery {
  const { amount } = parseAmount(amountText);
  const request = source && destination && amount ? { source, destination, amount } : null;
  return useQuoteQuery(request, createQuote);
}

export function useQuoteQuery<Input>(
  input: Input | null,
  fetchQuote: (input: Input) => Promise<Quote>,
): QuoteQuery {
  const query = useFormQuery(QUOTE_QUERY_NAME, input, fetchQuote);
  return {
    ...query,
    isShortOfFunds: isPositiveAmount(query.data?.shortfall),
    hasAmountError: query.error?.code.startsWith("amount_") ?? false,
  };
}
