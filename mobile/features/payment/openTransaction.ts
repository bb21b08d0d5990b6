import { router } from "expo-router";

import { getGetTransactionQueryKey } from "@/api/generated/endpoints";
import type { Transaction } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";

/** Opens the detail with a list's data, so that it shows at once and offline too. */
export function openTransaction(transaction: Transaction): void {
  queryClient.setQueryData(getGetTransactionQueryKey(transaction.id), transaction, {
    updatedAt: 0,
  });
  router.push(`/transactions/${transaction.id}`);
}
