import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../storage";

/** `multiGet` removes duplicate keys in quadratic time. */
const READ_BATCH_SIZE = 500;

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),

  async getEntries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries: [string, string][] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const batch = await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
      for (const [key, value] of batch) {
        if (value !== null) entries.push([key, value]);
      }
    }
    return entries;
  },
};
