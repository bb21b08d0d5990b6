import type { TokenStorage } from "@/services/tokenStorage";

const KEY = "fake-keychain";

export const fakeTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
