import type { LocalFile } from "./types";

/** Small values only: Android cannot read back a value above 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  /** Returns the entries whose key starts with `prefix`, in no particular order. */
  getEntries(prefix: string): Promise<[key: string, value: string][]>;
}

/** One secret in the keychain. A rejected read means "try later", not "absent". */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/**
 * Durable files. A `path` is relative to the app's document directory, whose absolute location
 * changes between installs. Writing creates parent directories and replaces an existing file, and
 * never leaves a partial file at `path`. Deleting something absent does nothing.
 */
export interface FileStorage {
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Moves a temporary file, such as a photo, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects unless the response status is 2xx. */
  downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void>;
  /** Returns a URI that is valid for this process, or null if the file is absent. */
  getUri(path: string): Promise<string | null>;
  listFileNames(directoryPath: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Returns the value that the platform's `FormData` uploads as a file. */
  createMultipartPart(file: LocalFile): Promise<Blob>;
}
