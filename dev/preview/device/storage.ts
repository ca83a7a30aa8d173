import type { KeyValueStorage, SecureStorage } from "@/device/storage";

const VALUE_KEY_PREFIX = "preview/values/";
const SECRET_KEY = "preview/secret";

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(VALUE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(VALUE_KEY_PREFIX + key, value),
  async removeItems(keys) {
    for (const key of keys) localStorage.removeItem(VALUE_KEY_PREFIX + key);
  },
  async getEntries(prefix) {
    return Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(VALUE_KEY_PREFIX + prefix))
      .map(([key, value]) => [key.slice(VALUE_KEY_PREFIX.length), value]);
  },
};

export const secureStorage: SecureStorage = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async (secret) => localStorage.setItem(SECRET_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
};
