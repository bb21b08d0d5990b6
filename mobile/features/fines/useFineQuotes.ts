import { useQueries } from "@tanstack/react-query";

import type { ApiError } from "@/api/errors";
import { createQuote } from "@/api/generated/endpoints";
import type { Fine, Quote, Source } from "@/api/generated/endpoints.schemas";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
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

/** One quote per fine, so that selecting another fine sends one request. */
export function useFineQuotes(source: Source, fines: Fine[]): FineQuotes {
  const queries = useQueries({
    queries: fines.map((fine) => ({
      queryKey: [QUOTE_QUERY_NAME, source, fine],
      queryFn: async (): Promise<QuotedFine> => {
        const destination = { type: "fine", decreeNo: fine.decreeNo } as const;
        return { fine, quote: await createQuote({ source, destination, amount: fine.amount }) };
      },
      ...TRANSIENT_QUERY_OPTIONS,
    })),
  });
  const items = queries.flatMap((query) => (query.isSuccess ? [query.data] : []));
  return {
    items: items.length === fines.length ? items : [],
    error: queries.find((query) => query.error)?.error ?? null,
    isLoading: queries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
