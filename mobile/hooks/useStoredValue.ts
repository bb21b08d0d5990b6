import { useSyncExternalStore } from "react";

import { storageStore, type StoredValue } from "@/utils/storage";

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  return useSyncExternalStore(storageStore.subscribe, storedValue.get);
}
