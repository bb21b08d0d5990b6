/**
 * Values that outlive the process. All are read into memory at launch, so reads are synchronous.
 * A value that does not match its schema reads as the default.
 */
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod/v3";
import { createStore } from "zustand";

const DEVICE_PREFIX = "navo:device:";
const ACCOUNT_PREFIX = "navo:account:";

interface StorageState {
  accountId: string | null;
  jsonByKey: Record<string, string | null>;
}

export const storageStore = createStore<StorageState>(() => ({ accountId: null, jsonByKey: {} }));

export interface StoredValue<Value> {
  get(): Value;
  /** Resolves once the value is on disk. */
  set(value: Value): Promise<void>;
}

interface StoredValueOptions<Value> {
  /** An account value is erased at sign-out; a device value stays. */
  scope: "device" | "account";
  name: string;
  schema: ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

export function parseStoredJson<Value>(
  json: string | null | undefined,
  schema: ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(json ?? "")).data;
  } catch {
    return undefined;
  }
}

function buildKey(scope: "device" | "account", name: string): string | null {
  if (scope === "device") return DEVICE_PREFIX + name;
  const { accountId } = storageStore.getState();
  return accountId && `${ACCOUNT_PREFIX}${accountId}:${name}`;
}

export function defineStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { scope, name, schema, defaultValue } = options;
  let cached: { json: string | null | undefined; value: Value } | undefined;
  return {
    get() {
      const key = buildKey(scope, name);
      const json = key && storageStore.getState().jsonByKey[key];
      if (!cached || cached.json !== json) {
        cached = { json, value: parseStoredJson(json, schema) ?? defaultValue };
      }
      return cached.value;
    },
    async set(value) {
      const key = buildKey(scope, name);
      // A request can finish after sign-out; its result must not outlive the account's data.
      if (!key) return;
      const json = JSON.stringify(value);
      cached = { json, value };
      storageStore.setState((state) => ({ jsonByKey: { ...state.jsonByKey, [key]: json } }));
      await AsyncStorage.setItem(key, json);
    },
  };
}

export async function loadStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(DEVICE_PREFIX) || key.startsWith(ACCOUNT_PREFIX),
  );
  // One read per key: an unreadable value must not take the others with it.
  const results = await Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
  const entries = results.map((result, index) => [
    keys[index],
    result.status === "fulfilled" ? result.value : null,
  ]);
  storageStore.setState({ accountId: null, jsonByKey: Object.fromEntries(entries) });
}

export function openAccountStorage(accountId: string): void {
  storageStore.setState({ accountId });
}

export async function eraseAccountStorage(): Promise<void> {
  const entries = Object.entries(storageStore.getState().jsonByKey);
  const deviceEntries = entries.filter(([key]) => !key.startsWith(ACCOUNT_PREFIX));
  storageStore.setState({ accountId: null, jsonByKey: Object.fromEntries(deviceEntries) });
  const accountKeys = entries.map(([key]) => key).filter((key) => key.startsWith(ACCOUNT_PREFIX));
  if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
}
