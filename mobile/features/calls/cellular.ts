/** The hand-off to the system dialer, which reports nothing back. */
import { randomUUID } from "expo-crypto";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { z } from "zod/v3";

import { convertToApiError } from "@/api/errors";
import { addCellularCalls } from "@/api/generated/endpoints";
import { getServerTime } from "@/utils/clock";
import { defineStoredValue } from "@/utils/storage";

const EMERGENCY_NUMBERS = ["101", "102", "103", "112"];
const MAX_PENDING_CALL_COUNT = 50;

/** Calls that the server's Recents does not have yet, newest first. */
const storedPendingCalls = defineStoredValue({
  scope: "account",
  name: "pendingCellularCalls",
  schema: z.array(z.object({ id: z.string(), number: z.string(), startedAt: z.string() })),
  defaultValue: [],
});

const isServiceCode = (number: string): boolean => /[*#]/.test(number);

export function isCellularOnly(number: string): boolean {
  return EMERGENCY_NUMBERS.includes(number) || isServiceCode(number);
}

/** Resolves with false if the phone cannot dial `number` from a link. */
export async function openSystemDialer(number: string): Promise<boolean> {
  if (Platform.OS === "ios" && isServiceCode(number)) return false;
  const [result] = await Promise.allSettled([openURL(`tel:${number.replaceAll("#", "%23")}`)]);
  // iOS asks before it dials, and rejects when the user cancels.
  if (result.status === "rejected") return Platform.OS === "ios";
  // A service code can contain a PIN or a voucher, so it is not logged.
  if (/^\+?\d{1,32}$/.test(number)) {
    const call = { id: randomUUID(), number, startedAt: new Date(getServerTime()).toISOString() };
    const calls = [call, ...storedPendingCalls.get()];
    await storedPendingCalls.set(calls.slice(0, MAX_PENDING_CALL_COUNT));
  }
  return true;
}

export async function uploadPendingCalls(): Promise<void> {
  const calls = storedPendingCalls.get();
  if (calls.length === 0) return;
  try {
    await addCellularCalls({ calls });
  } catch (error) {
    // A refused batch is dropped, or it would block Recents on every later load.
    if (!convertToApiError(error).isRefusal) throw error;
  }
  const sentIds = calls.map((call) => call.id);
  await storedPendingCalls.set(storedPendingCalls.get().filter(({ id }) => !sentIds.includes(id)));
}
