/** Who is signed in, and everything that starts and ends with a session. */
import { randomUUID } from "expo-crypto";
import { z } from "zod/v3";
import { create } from "zustand";

import { configureClient } from "@/api/client";
import { endSession } from "@/api/generated/endpoints";
import { eraseQueryCache, openQueryCache } from "@/api/queryPersistence";
import { configureSocket } from "@/api/socket";
import { clearTokens, loadTokens, saveTokens, type Tokens } from "@/api/tokens";
import { applyLanguage } from "@/utils/i18n";
import {
  defineStoredValue,
  eraseAccountStorage,
  loadStorage,
  openAccountStorage,
} from "@/utils/storage";

import type { Environment } from "./environment";
import { getLanguage } from "./preferences";

const SIGN_OUT_TIMEOUT_MS = 5000;

export const useSession = create<{ accountId: string | null }>(() => ({ accountId: null }));

export const storedInstallationId = defineStoredValue({
  scope: "device",
  name: "installationId",
  schema: z.string(),
  defaultValue: "",
});

async function openAccount(accountId: string): Promise<void> {
  openAccountStorage(accountId);
  await openQueryCache(accountId);
  useSession.setState({ accountId });
}

/** Loads what the last launch stored. It sends no request. */
export async function restoreSession({ services, settings }: Environment): Promise<void> {
  configureClient(settings.apiUrl, () => void closeSession());
  configureSocket(settings.apiUrl);
  const [tokens] = await Promise.all([loadTokens(services.tokenStorage), loadStorage()]);
  applyLanguage(getLanguage());
  if (!storedInstallationId.get()) {
    // The first launch. The iOS keychain outlives an uninstall, and can hold an old session.
    await clearTokens();
    await storedInstallationId.set(randomUUID());
  } else if (tokens) {
    await openAccount(tokens.accountId);
  }
}

export async function startSession(tokens: Tokens): Promise<void> {
  await saveTokens(tokens);
  await openAccount(tokens.accountId);
}

/** Erases the account's tokens and data from this device. */
export async function closeSession(): Promise<void> {
  useSession.setState({ accountId: null });
  await Promise.all([clearTokens(), eraseAccountStorage(), eraseQueryCache()]);
}

/** Signs out on this device also when the server cannot be told. */
export async function signOut(): Promise<void> {
  await endSession({ timeout: SIGN_OUT_TIMEOUT_MS }).then(closeSession, closeSession);
}
