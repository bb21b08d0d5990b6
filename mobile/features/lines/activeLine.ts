import type { Line } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";

import { storedActiveMsisdn } from "./useHome";

export function switchLine(line: Pick<Line, "msisdn" | "isPrimary">): void {
  void storedActiveMsisdn.set(line.isPrimary ? null : line.msisdn);
}

/** Leaves a line that the account no longer has, and erases what the phone cached about it. */
export async function forgetLine(msisdn: string): Promise<void> {
  if (storedActiveMsisdn.get() === msisdn) await storedActiveMsisdn.set(null);
  queryClient.removeQueries({ predicate: (query) => query.queryHash.includes(msisdn) });
}
