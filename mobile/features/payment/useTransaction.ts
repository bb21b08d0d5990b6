import type { UseQueryResult } from "@tanstack/react-query";

import { useGetTransaction } from "@/api/generated/endpoints";
import type { Transaction } from "@/api/generated/endpoints.schemas";
import { useCountdown } from "@/hooks/useCountdown";

import { getPollingDeadline, getPollingInterval } from "./results";

/** A transaction that is polled while it is pending, until it turns into "check later". */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const query = useGetTransaction(id, {
    query: {
      refetchInterval: ({ state }) => getPollingInterval(state.data ? [state.data] : []),
    },
  });
  // Renders again when the polling period ends.
  useCountdown(query.data?.status === "pending" ? getPollingDeadline(query.data) : undefined);
  return query;
}
