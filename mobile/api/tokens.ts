/** The session's tokens: in memory, and in the token storage between launches. */
import { z } from "zod/v3";

import type { TokenStorage } from "@/services/tokenStorage";
import { parseStoredJson } from "@/utils/storage";

const tokensSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Tokens = z.infer<typeof tokensSchema>;

let storage: TokenStorage | undefined;
let currentTokens: Tokens | undefined;

export async function loadTokens(tokenStorage: TokenStorage): Promise<Tokens | undefined> {
  storage = tokenStorage;
  // The keystore throws when it has lost its key; the user then signs in again.
  const json = await tokenStorage.read().catch(() => null);
  currentTokens = parseStoredJson(json, tokensSchema);
  return currentTokens;
}

export function getTokens(): Tokens | undefined {
  return currentTokens;
}

export async function saveTokens(tokens: Tokens): Promise<void> {
  currentTokens = tokens;
  await storage?.write(JSON.stringify(tokens));
}

export async function clearTokens(): Promise<void> {
  currentTokens = undefined;
  await storage?.clear();
}
