import AsyncStorage from "@react-native-async-storage/async-storage";

import { TOKENS } from "./factories";

/** Writes an account's stored value as an earlier launch would have. */
export function storeAccountJson(name: string, json: string): Promise<void> {
  return AsyncStorage.setItem(`navo:account:${TOKENS.accountId}:${name}`, json);
}
