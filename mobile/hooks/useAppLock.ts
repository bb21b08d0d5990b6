import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { z } from "zod/v3";

import { defineStoredValue } from "@/utils/storage";

import { useStoredValue } from "./useStoredValue";

// Long enough to read a code in the SMS app and come back.
const LOCK_DELAY_MS = 60_000;

export const storedIsAppLockEnabled = defineStoredValue({
  scope: "account",
  name: "isAppLockEnabled",
  schema: z.boolean(),
  defaultValue: false,
});

/** The app is locked at launch, and after LOCK_DELAY_MS in the background. */
export function useAppLock(): { isLocked: boolean; unlock: () => void } {
  const isEnabled = useStoredValue(storedIsAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  // Signing out from the lock screen must not leave the next session locked.
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let backgroundTime: number | undefined;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") backgroundTime ??= Date.now();
      if (state !== "active" || backgroundTime === undefined) return;
      const elapsedMs = Date.now() - backgroundTime;
      // A negative value means that the device's clock was set back.
      if (elapsedMs < 0 || elapsedMs >= LOCK_DELAY_MS) setIsLocked(true);
      backgroundTime = undefined;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, unlock: () => setIsLocked(false) };
}
