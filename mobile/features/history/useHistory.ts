import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { getGetHistoryQueryKey, getHistory } from "@/api/generated/endpoints";
import type { GetHistoryParams, HistoryPage } from "@/api/generated/endpoints.schemas";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { getPollingInterval } from "@/features/payment/results";

export type HistoryQuery = UseInfiniteQueryResult<InfiniteData<HistoryPage>>;

export function useHistory(filter: Omit<GetHistoryParams, "cursor">): HistoryQuery {
  return useInfiniteQuery({
    queryKey: getGetHistoryQueryKey(filter),
    queryFn: ({ pageParam }) => getHistory({ ...filter, cursor: pageParam }),
    ...CURSOR_PAGINATION_OPTIONS,
    refetchInterval: ({ state }) => getPollingInterval(state.data?.pages[0]?.items ?? []),
    ...(filter.search ? TRANSIENT_QUERY_OPTIONS : {}),
  });
}
