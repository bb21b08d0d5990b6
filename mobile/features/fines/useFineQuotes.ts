import { useQueries, type UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/errors";
import { createQuote } from "@/api/generated/endpoints";
import type { Fine, Quote, Source } from "@/api/generated/endpoints.schemas";
import { queryClient, TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { QUOTE_QUERY_NAME } from "@/features/payment/useQuote";
import { sumAmounts } from "@/utils/amounts";

export interface QuotedFine {
  fine: Fine;
  quote: Quote;
}

interface FineQuotes {
  /** Empty until every fine has its quote. */
  items: QuotedFine[];
  error: ApiError | null;
  isLoading: boolean;
  refetch(): void;
}

export function sumQuotes(items: QuotedFine[], key: "fee" | "total"): string {
  return sumAmounts(items.map(({ quote }) => quote[key]));
}

/** The result stays equal while quotes arrive, so the screen renders only for the last one. */
function combineQuotes(queries: UseQueryResult<QuotedFine>[]): Omit<FineQuotes, "refetch"> {
  const items = queries.flatMap((query) => (query.isSuccess ? [query.data] : []));
  return {
    items: items.length === queries.length ? items : [],
    error: queries.find((query) => query.error)?.error ?? null,
    isLoading: queries.some((query) => query.isFetching),
  };
}

/** One quote per fine, so that selecting another fine sends one request. */
export function useFineQuotes(source: Source, fines: Fine[]): FineQuotes {
  const quotes = useQueries({
    queries: fines.map((fine) => ({
      queryKey: [QUOTE_QUERY_NAME, source, fine],
      queryFn: async (): Promise<QuotedFine> => {
        const destination = { type: "fine", decreeNo: fine.decreeNo } as const;
        return { fine, quote: await createQuote({ source, destination, amount: fine.amount }) };
      },
      ...TRANSIENT_QUERY_OPTIONS,
    })),
    combine: combineQuotes,
  });
  const filters = { queryKey: [QUOTE_QUERY_NAME, source], type: "active" } as const;
  return { ...quotes, refetch: () => void queryClient.refetchQueries(filters) };
}
