import * as SecureStore from "expo-secure-store";

import secrets from "./secrets";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

it("reads a stored value", async () => {
  await secrets.setItem("key", "value");

  expect(await secrets.getItem("key")).toBe("value");
});

it("reads null after a deletion", async () => {
  await secrets.setItem("key", "value");

  await secrets.deleteItem("key");

  expect(await secrets.getItem("key")).toBeNull();
});

it("stores values that a background task can read on a locked phone", async () => {
  await secrets.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("key", "value", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("distinguishes a failed read from a missing value", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Keychain locked"));

  await expect(secrets.getItem("key")).rejects.toThrow("Keychain locked");
});
