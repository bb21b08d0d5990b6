import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { storedIsRestricted } from "@/api/access";
import { useGetRestriction } from "@/api/generated/endpoints";
import type { Restriction } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";

import { useStoredValue } from "./useStoredValue";

const POLL_INTERVAL_MS = 60_000;

export async function endRestriction(): Promise<void> {
  await storedIsRestricted.set(false);
  await queryClient.invalidateQueries();
}

/** What a restricted session may see. It sends no request for any other session. */
export function useRestriction(): UseQueryResult<Restriction> {
  const isRestricted = useStoredValue(storedIsRestricted);
  const restriction = useGetRestriction<Restriction>({
    query: { enabled: isRestricted, refetchInterval: POLL_INTERVAL_MS, staleTime: 0 },
  });
  const isOver =
    isRestricted && restriction.isFetchedAfterMount && restriction.data?.restrictedUntil === null;
  useEffect(() => {
    if (isOver) void endRestriction();
  }, [isOver]);
  return restriction;
}
