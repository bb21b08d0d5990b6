import type { Href } from "expo-router";

import type { Destination, Transaction } from "@/api/generated/endpoints.schemas";
import { formatAmountInput, sumAmounts } from "@/utils/amounts";

import { buildQrPaymentRoute } from "./qrRoutes";

type FormRoute = Exclude<Href, string>;

/** Why a transaction cannot be repeated. */
export type RepeatRestriction = "fine" | "dynamicQr" | "incoming";

export function getRepeatRestriction(transaction: Transaction): RepeatRestriction | null {
  const { destination, kind, direction } = transaction;
  if (destination.type === "fine") return "fine";
  if (destination.type === "merchant" && !destination.isStatic) return "dynamicQr";
  return direction === "in" && kind !== "topup_in" ? "incoming" : null;
}

/** The form that made the transaction, prefilled; null where it cannot be repeated. */
export function getRepeatRoute(transaction: Transaction): Href | null {
  if (getRepeatRestriction(transaction)) return null;
  const { source, destination } = transaction;
  const amount = sumAmounts([transaction.amount, `-${destination.surcharge ?? 0}`]);
  const route: FormRoute | null =
    source.type === "card" && destination.type === "wallet"
      ? { pathname: "/add-money", params: { amount: formatAmountInput(amount) } }
      : getFormRoute(destination, amount);
  if (route && source.cardToken)
    route.params = { ...route.params, sourceCardToken: source.cardToken };
  return route;
}

export function getFormRoute(destination: Destination, initialAmount: string): FormRoute | null {
  const { msisdn, cardToken, cardName } = destination;
  const amount = formatAmountInput(initialAmount);
  switch (destination.type) {
    case "provider":
      return {
        pathname: "/providers/[id]",
        params: { ...destination.fieldValues, id: destination.providerId ?? "", amount },
      };
    case "phone_balance":
      return { pathname: "/top-up", params: { msisdn, amount } };
    case "wallet":
      return { pathname: "/move", params: { amount } };
    case "card":
      return { pathname: "/transfer", params: { cardToken, cardName, amount } };
    case "recipient_wallet":
      return { pathname: "/transfer", params: { msisdn, amount } };
    case "merchant":
      return buildQrPaymentRoute(destination.payload ?? "", amount);
    case "fine":
      return null;
  }
}
