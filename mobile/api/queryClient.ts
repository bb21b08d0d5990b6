import { QueryClient } from "@tanstack/react-query";

import type { ApiError } from "./errors";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
    /** A transient query is neither persisted nor refetched by `refreshAccountData`. */
    queryMeta: { isTransient?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      // A failure shows an inline Retry at once; reconnecting refetches.
      retry: false,
      networkMode: "always",
      refetchOnReconnect: true,
    },
    // A mutation's variables can hold a code or a card number, so nothing keeps them.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Options of a query whose result is valid only for the form that asked for it. */
export const TRANSIENT_QUERY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 0,
  staleTime: Infinity,
};

/** Refetches what is on screen, and marks the rest as stale. */
export function refreshAccountData(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isTransient });
}
