import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY_PREFIX = "user/";

/** The version of the format of everything stored on the phone. */
const STORAGE_FORMAT_VERSION = 1;

interface StoredValue {
  formatVersion: number;
  value: unknown;
}

/** JSON values on the phone that belong to one user. */
export interface UserStorage {
  /** Resolves with undefined if `key` holds no value in the current format. The caller validates the value. */
  readValue: (key: string) => Promise<unknown>;
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
  /** Discards every later write, so that work in flight cannot store data after sign-out. */
  closeStorage: () => void;
}

function getUserPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}/`;
}

export function createUserStorage(userId: string): UserStorage {
  const prefix = getUserPrefix(userId);
  let isClosed = false;

  return {
    async readValue(key) {
      const json = await AsyncStorage.getItem(prefix + key);
      const storedValue = json === null ? null : (JSON.parse(json) as StoredValue);
      return storedValue?.formatVersion === STORAGE_FORMAT_VERSION ? storedValue.value : undefined;
    },
    async writeValue(key, value) {
      if (!isClosed) {
        const storedValue: StoredValue = { formatVersion: STORAGE_FORMAT_VERSION, value };
        await AsyncStorage.setItem(prefix + key, JSON.stringify(storedValue));
      }
    },
    removeValue: (key) => AsyncStorage.removeItem(prefix + key),
    async listKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    closeStorage() {
      isClosed = true;
    },
  };
}

/** Deletes the stored values of every user except `keptUserId`. */
export async function clearUserStorage(keptUserId: string | null): Promise<void> {
  const userKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const staleKeys = userKeys.filter((key) => keptUserId === null || !key.startsWith(getUserPrefix(keptUserId)));
  await Promise.all(staleKeys.map((key) => AsyncStorage.removeItem(key)));
}
