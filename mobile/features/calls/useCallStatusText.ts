import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/utils/dates";

import type { CallState } from "./callMachine";

/** What the call is doing, with a running timer once it is connected. */
export function useCallStatusText(call: CallState): string {
  const { t } = useTranslation();
  const { status, connectedAt, endedAt, endReason } = call;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (status !== "connected") return undefined;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, [status]);

  const elapsedMs = Math.max((endedAt ?? now) - (connectedAt ?? now), 0);
  const duration = formatDuration(Math.floor(elapsedMs / 1000));
  if (status === "connected") return `${t("calls.internetCall")} · ${duration}`;
  if (status !== "ended" && status !== "idle") return t(`calls.statuses.${status}`);
  const isMissed = call.isIncoming && (endReason === "no_answer" || endReason === "cancelled");
  const reason = t(isMissed ? "calls.missedCall" : `calls.endReasons.${endReason ?? "completed"}`);
  return connectedAt ? `${reason} · ${duration}` : reason;
}
