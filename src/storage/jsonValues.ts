import type { KeyValueStorage } from "@/device/storage";

/**
 * Starts every key and file path. A release that changes a stored shape increments the version
 * and moves the previous version's data, because unsent records must survive an update.
 */
export const STORAGE_ROOT = "v1";

export async function readJsonValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export async function readJsonValues<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Value[]> {
  const entries = await storage.getEntries(keyPrefix);
  return entries.map(([, text]) => JSON.parse(text) as Value);
}

export function writeJsonValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

/** Returns the key or file path of data that belongs to one user of this phone. */
export function buildUserPath(userId: string, relativePath: string): string {
  return `${STORAGE_ROOT}/users/${userId}/${relativePath}`;
}
