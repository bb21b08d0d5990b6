import type { TokenStorage } from "@/services/tokenStorage";

export function createFakeTokenStorage(): TokenStorage {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    write: async (value) => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}
