import { useCallback, useSyncExternalStore } from "react";

import { getServerTime } from "@/utils/clock";
import type { DateInput } from "@/utils/dates";

const POLL_INTERVAL_MS = 250;

/** Whole seconds until `deadline` by the server's clock; 0 once it has passed, or without one. */
export function useCountdown(deadline: DateInput | undefined): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = deadline === undefined ? undefined : setInterval(notify, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => {
    const remainingMs = new Date(deadline ?? 0).getTime() - getServerTime();
    return Math.max(0, Math.ceil(remainingMs / 1000));
  });
}
