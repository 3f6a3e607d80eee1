import type {SecureStorage} from '../../src/services/device/types/storage';

export function getSecureStorageKey(key: string): string {
  return `secure:${key}`;
}

/** Unencrypted localStorage, in place of the keychain. */
export const previewSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(getSecureStorageKey(key)),
  setItem: async (key, value) =>
    localStorage.setItem(getSecureStorageKey(key), value),
  removeItem: async key => localStorage.removeItem(getSecureStorageKey(key)),
};
