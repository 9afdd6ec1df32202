import * as SecureStore from "expo-secure-store";

import { secureSessionStorage } from "@/services/adapters/secureSessionStorage";

const mockValuesByKey = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockValuesByKey.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockValuesByKey.set(key, value)),
  deleteItemAsync: async (key: string) => mockValuesByKey.delete(key),
}));

const SESSION_KEY = "firebase:authUser:api_key:[DEFAULT]";

afterEach(() => mockValuesByKey.clear());

describe("secureSessionStorage", () => {
  it("encodes a Firebase key in the characters that SecureStore accepts", async () => {
    await secureSessionStorage.setItem(SESSION_KEY, "session");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "session");
  });

  it("keeps apart two keys that differ only in an encoded character", async () => {
    await secureSessionStorage.setItem("a:b", "first");
    await secureSessionStorage.setItem("a_b", "second");

    expect(await secureSessionStorage.getItem("a:b")).toBe("first");
  });

  it("removes the session", async () => {
    await secureSessionStorage.setItem(SESSION_KEY, "session");

    await secureSessionStorage.removeItem(SESSION_KEY);

    expect(await secureSessionStorage.getItem(SESSION_KEY)).toBeNull();
  });
});
