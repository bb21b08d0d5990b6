/** Finds which numbers use Navo. Only hashes of national numbers leave the phone. */
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { z } from "zod/v3";

import { matchContacts } from "@/api/generated/endpoints";
import { useSession } from "@/context/session";
import { defineStoredValue } from "@/utils/storage";

import { mapInChunks } from "./contacts";
import { isMsisdn } from "./numbers";

export const FULL_SYNC_INTERVAL_MS = 6 * 60 * 60 * 1000;
const BATCH_SIZE = 500;
// A stored hash takes 78 bytes, and Android's AsyncStorage cannot read a value over 2 MB.
const MAX_NUMBER_COUNT = 20_000;

const storedHashes = defineStoredValue({
  scope: "account",
  name: "contactHashes",
  // Stored as one string, which a launch does not have to validate entry by entry.
  schema: z.string(),
  defaultValue: "",
});

export const storedAppUsers = defineStoredValue({
  scope: "account",
  name: "appUsers",
  schema: z.object({ msisdns: z.array(z.string()), fullSyncAt: z.number() }),
  defaultValue: { msisdns: [], fullSyncAt: 0 },
});

function readHashes(): Map<string, string> {
  const entries = storedHashes.get().split(",");
  return new Map(entries.map((entry) => [entry.slice(0, -64), entry.slice(-64)]));
}

/** Makes the next sync ask about every number, and so notice the contacts who have joined. */
export function requireFullSync(): Promise<void> {
  return storedAppUsers.set({ ...storedAppUsers.get(), fullSyncAt: 0 });
}

export async function syncContacts(numbers: string[]): Promise<void> {
  const session = useSession.getState();
  const knownHashes = readHashes();
  const previous = storedAppUsers.get();
  const isFullSync = Math.abs(Date.now() - previous.fullSyncAt) >= FULL_SYNC_INTERVAL_MS;
  const msisdns = numbers.filter(isMsisdn).slice(0, MAX_NUMBER_COUNT);
  const entries = await mapInChunks(msisdns, async (msisdn) => ({
    msisdn,
    hash:
      knownHashes.get(msisdn) ?? (await digestStringAsync(CryptoDigestAlgorithm.SHA256, msisdn)),
  }));

  const appUsers = new Set(isFullSync ? [] : previous.msisdns);
  const pendingEntries = entries.filter(({ msisdn }) => isFullSync || !knownHashes.has(msisdn));
  for (let start = 0; start < pendingEntries.length; start += BATCH_SIZE) {
    const batch = pendingEntries.slice(start, start + BATCH_SIZE);
    const { hashes } = await matchContacts({ hashes: batch.map(({ hash }) => hash) });
    if (useSession.getState() !== session) return;
    for (const { msisdn, hash } of batch) if (hashes.includes(hash)) appUsers.add(msisdn);
  }

  await storedAppUsers.set({
    msisdns: msisdns.filter((msisdn) => appUsers.has(msisdn)),
    fullSyncAt: isFullSync ? Date.now() : previous.fullSyncAt,
  });
  await storedHashes.set(entries.map(({ msisdn, hash }) => msisdn + hash).join(","));
}
