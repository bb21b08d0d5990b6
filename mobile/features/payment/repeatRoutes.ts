import type { Href } from "expo-router";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { formatAmountInput } from "@/utils/amounts";

/** The form that made the transaction, prefilled; null where it cannot be repeated. */
export function getRepeatRoute({ source, destination, ...transaction }: Transaction): Href | null {
  const amount = formatAmountInput(transaction.amount);
  switch (destination.type) {
    case "provider":
      return {
        pathname: "/providers/[id]",
        params: { ...destination.fieldValues, id: destination.providerId ?? "", amount },
      };
    case "phone_balance":
      return { pathname: "/top-up", params: { msisdn: destination.msisdn, amount } };
    case "wallet":
      return source.type === "phone_balance" ? { pathname: "/move", params: { amount } } : null;
    default:
      return null;
  }
}
