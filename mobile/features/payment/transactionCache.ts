import { getGetTransactionQueryKey } from "@/api/generated/endpoints";
import type { Transaction, TransactionEvent } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";

/** Stores the response to a payment. The caller refreshes the account's data. */
export function cacheTransaction(transaction: Transaction): void {
  // A pending result can be older than a socket event that already arrived, so it stays stale.
  const updatedAt = transaction.status === "pending" ? 0 : undefined;
  queryClient.setQueryData(getGetTransactionQueryKey(transaction.id), transaction, { updatedAt });
}

/** Only a success counts: after any other status, a refund can still change a balance. */
export function isCachedSuccess({ id, status }: TransactionEvent): boolean {
  const transaction = queryClient.getQueryData<Transaction>(getGetTransactionQueryKey(id));
  return status === "success" && transaction?.status === "success";
}
