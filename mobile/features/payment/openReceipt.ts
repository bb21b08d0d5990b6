import { router } from "expo-router";

import { getGetTransactionQueryKey } from "@/api/generated/endpoints";
import type { Transaction } from "@/api/generated/endpoints.schemas";
import { queryClient, refreshAccountData } from "@/api/queryClient";

/** Replaces the payment's screens with its receipt, so that Back never returns to the form. */
export function openReceipt(transaction: Transaction): void {
  void refreshAccountData();
  // A pending result can be older than a socket event that already arrived, so it stays stale.
  const updatedAt = transaction.status === "pending" ? 0 : undefined;
  queryClient.setQueryData(getGetTransactionQueryKey(transaction.id), transaction, { updatedAt });
  if (router.canDismiss()) router.dismissAll();
  router.push(`/receipt/${transaction.id}`);
}
