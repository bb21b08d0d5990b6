import type { TokenStorage } from "@/services/tokenStorage";
import type { Services } from "@/services/types";

function createFakeTokenStorage(): TokenStorage {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    write: async (value) => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}

export function createFakeServices() {
  return {
    documents: { sharePdf: jest.fn() },
    tokenStorage: createFakeTokenStorage(),
  } satisfies Services;
}
