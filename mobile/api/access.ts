/** Refusals that any request can get, and that the app answers in one place. */
import { Platform } from "react-native";
import { z } from "zod/v3";
import { create } from "zustand";

import { defineStoredValue } from "@/utils/storage";

import type { ApiError } from "./errors";

interface AccessState {
  /** Set once the server has refused this version of the app. */
  update: { storeUrl: string | undefined } | null;
  /** Set while requests wait for the session's first PIN entry. */
  resolvePinRequest: ((isConfirmed: boolean) => void) | null;
}

export const useAccess = create<AccessState>(() => ({ update: null, resolvePinRequest: null }));

/** Whether a SIM change restricts this session. The server enforces it; this selects screens. */
export const storedIsRestricted = defineStoredValue({
  scope: "account",
  name: "isRestricted",
  schema: z.boolean(),
  defaultValue: false,
});

let pendingPinRequest: Promise<boolean> | undefined;

export function recordRefusal(error: ApiError): void {
  if (error.code === "update_required") {
    useAccess.setState({ update: { storeUrl: error.getStringDetail(Platform.OS) } });
  } else if (error.code === "session_restricted") {
    void storedIsRestricted.set(true);
  }
}

/** Asks for the PIN once for all callers, and resolves with whether the server accepted it. */
export function requestPinConfirmation(): Promise<boolean> {
  pendingPinRequest ??= new Promise<boolean>((resolvePinRequest) =>
    useAccess.setState({ resolvePinRequest }),
  ).finally(() => {
    pendingPinRequest = undefined;
    useAccess.setState({ resolvePinRequest: null });
  });
  return pendingPinRequest;
}

export function finishPinRequest(isConfirmed: boolean): void {
  useAccess.getState().resolvePinRequest?.(isConfirmed);
}
