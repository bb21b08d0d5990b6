import { router } from "expo-router";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";

import { cacheTransaction } from "./transactionCache";

/** Replaces the payment's screens with its receipt, so that Back never returns to the form. */
export function openReceipt(transaction: Transaction): void {
  void refreshAccountData();
  cacheTransaction(transaction);
  if (router.canDismiss()) router.dismissAll();
  router.push(`/receipt/${transaction.id}`);
}
