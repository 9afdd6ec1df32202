import * as SecureStore from "expo-secure-store";
import type { ReactNativeAsyncStorage } from "firebase/auth";

/** SecureStore keys must match `/^[\w.-]+$/`, and Firebase Auth's contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** Keeps the Firebase Auth session in the iOS Keychain or the Android Keystore. */
export const secureSessionStorage: ReactNativeAsyncStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key)),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key)),
};
