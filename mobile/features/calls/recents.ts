import { getGetHomeQueryKey, getListCallsQueryKey } from "@/api/generated/endpoints";
import type { CallLog } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";
import { toOperatorTime } from "@/utils/dates";

/** The newest of `count` consecutive calls. */
export type CallGroup = CallLog & { count: number };

/** Merges consecutive calls of one day that have the same number, type and direction. */
export function groupCalls(logs: CallLog[]): CallGroup[] {
  const groups: CallGroup[] = [];
  for (const log of logs) {
    const group = groups.at(-1);
    const isRepeat =
      group?.number === log.number &&
      group.type === log.type &&
      group.direction === log.direction &&
      toOperatorTime(group.startedAt).isSame(toOperatorTime(log.startedAt), "day");
    if (isRepeat) group.count += 1;
    else groups.push({ ...log, count: 1 });
  }
  return groups;
}

/** Home carries the count of missed calls. */
export function refreshMissedCount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getGetHomeQueryKey() });
}

export function refreshRecents(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getListCallsQueryKey() });
}
