import * as SecureStore from "expo-secure-store";

import { deviceTokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

it("reads what it wrote", async () => {
  await deviceTokenStorage.write("tokens");

  expect(await deviceTokenStorage.read()).toBe("tokens");
});

it("reads null after it is cleared", async () => {
  await deviceTokenStorage.write("tokens");

  await deviceTokenStorage.clear();

  expect(await deviceTokenStorage.read()).toBeNull();
});

it("writes an item that no backup restores to another device", async () => {
  await deviceTokenStorage.write("tokens");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), "tokens", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
