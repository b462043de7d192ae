import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** SecureStore keys allow only `[\w.-]`; Firebase Auth's key contains `:` and `[`. */
function encodeKey(key: string): string {
  return key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0)}.`);
}

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key)),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key)),
};
