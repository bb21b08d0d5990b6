import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { CHART_COLORS, type Tone } from "@/constants/theme";
import { getServerTime } from "@/utils/clock";

const POLLING_INTERVAL_MS = 10_000;
const POLLING_PERIOD_MS = 2 * 60_000;

export const RESULT_STYLES = {
  success: { icon: Check, tone: "green", color: CHART_COLORS.green },
  received: { icon: Check, tone: "green", color: CHART_COLORS.green },
  pending: { icon: Hourglass, tone: "amber", color: CHART_COLORS.amber },
  checkLater: { icon: Clock, tone: "blue", color: CHART_COLORS.blue },
  failed: { icon: X, tone: "red", color: CHART_COLORS.red },
  reversed: { icon: Undo2, tone: "violet", color: CHART_COLORS.violet },
} satisfies Record<string, { icon: LucideIcon; tone: Tone; color: string }>;

/** How the app shows a transaction's status. */
export type Result = keyof typeof RESULT_STYLES;

export function getPollingDeadline(transaction: Transaction): number {
  return Date.parse(transaction.createdAt) + POLLING_PERIOD_MS;
}

export function getResult(transaction: Transaction): Result {
  const { status, direction } = transaction;
  if (status === "pending" && getServerTime() >= getPollingDeadline(transaction))
    return "checkLater";
  return status === "success" && direction === "in" ? "received" : status;
}

/** The `refetchInterval` of a query that shows `transactions`. */
export function getPollingInterval(transactions: Transaction[]): number | false {
  return transactions.some((item) => getResult(item) === "pending") && POLLING_INTERVAL_MS;
}
