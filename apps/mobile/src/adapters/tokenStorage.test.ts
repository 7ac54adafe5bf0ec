import AsyncStorage from "@react-native-async-storage/async-storage";
import { getItemAsync } from "expo-secure-store";

import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(async () => {
  await tokenStorage.load();
  await tokenStorage.save("session");
});

it("loads the saved session", async () => {
  expect(await tokenStorage.load()).toBe("session");
});

it("loads nothing once cleared", async () => {
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

it("discards a session that survived a reinstall", async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

it("loads nothing when the session cannot be decrypted", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt the value"));

  expect(await tokenStorage.load()).toBeNull();
});
