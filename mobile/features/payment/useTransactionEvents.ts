import { useCallback, useEffect, useRef } from "react";

import type { TransactionEvent } from "@/api/generated/endpoints.schemas";
import { queryClient, refreshAccountData } from "@/api/queryClient";
import { useSocketEvent } from "@/hooks/useSocketEvent";

import { isCachedSuccess } from "./transactionCache";

/**
 * Refreshes the account's data when a transaction changes. A payment's event races its response,
 * which refreshes too, so events wait until no mutation is pending.
 */
export function useTransactionEvents(): void {
  const eventsRef = useRef<TransactionEvent[]>([]);

  const flushEvents = useCallback(() => {
    if (queryClient.isMutating() > 0) return;
    const events = eventsRef.current.splice(0);
    if (!events.every(isCachedSuccess)) void refreshAccountData();
  }, []);

  useEffect(() => queryClient.getMutationCache().subscribe(flushEvents), [flushEvents]);
  useSocketEvent<TransactionEvent>("transaction:updated", (event) => {
    eventsRef.current.push(event);
    flushEvents();
  });
}
