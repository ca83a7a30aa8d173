import type { FileStorage, KeyValueStorage, SecureStorage } from "@/device/storage";
import type { LocalFile } from "@/device/types";

import type { AppProcess } from "./AppProcess";
import type { SendRequest } from "./network";
import { type Phone, readFile } from "./phone";

const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;

export function createKeyValueStorage({ keyValues }: Phone, appProcess: AppProcess) {
  return {
    getItem: appProcess.createNativeMethod((key: string) => keyValues.get(key) ?? null),
    setItem: appProcess.createNativeMethod((key: string, value: string) => {
      if (Buffer.byteLength(value) > MAX_VALUE_SIZE_BYTES) {
        throw new Error(`The value of ${key} exceeds ${MAX_VALUE_SIZE_BYTES} bytes`);
      }
      keyValues.set(key, value);
    }),
    removeItems: appProcess.createNativeMethod((keys: string[]) =>
      keys.forEach((key) => keyValues.delete(key)),
    ),
    // Reversed, to expose a caller that relies on insertion order.
    getEntries: appProcess.createNativeMethod((prefix: string) =>
      [...keyValues].filter(([key]) => key.startsWith(prefix)).reverse(),
    ),
  } satisfies KeyValueStorage;
}

export function createSecureStorage(phone: Phone, appProcess: AppProcess) {
  return {
    readSecret: appProcess.createNativeMethod(() => phone.secret),
    writeSecret: appProcess.createNativeMethod((secret: string) => {
      phone.secret = secret;
    }),
    deleteSecret: appProcess.createNativeMethod(() => {
      phone.secret = null;
    }),
  } satisfies SecureStorage;
}

function toUri(path: string) {
  return `file:///documents/${path}`;
}

export function createFileStorage(phone: Phone, appProcess: AppProcess, sendRequest: SendRequest) {
  const { files } = phone;

  function listDescendants(directoryPath: string) {
    const prefix = toUri(directoryPath).replace(/\/?$/, "/");
    return [...files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => ({ uri, relativePath: uri.slice(prefix.length) }));
  }

  return {
    readText: appProcess.createNativeMethod((path: string) => {
      const content = files.get(toUri(path));
      return content ? Buffer.from(content).toString() : null;
    }),
    writeText: appProcess.createNativeMethod((path: string, text: string) => {
      files.set(toUri(path), Buffer.from(text));
    }),
    importFile: appProcess.createNativeMethod((sourceUri: string, path: string) => {
      const content = readFile(phone, sourceUri);
      files.delete(sourceUri);
      files.set(toUri(path), content);
    }),
    downloadFile: jest.fn(async (url: string, path: string, headers: Record<string, string>) => {
      const content = await appProcess.runNativeCall(async () => {
        const response = await sendRequest(url, { headers });
        if (!response.ok) throw new Error(`Download of ${url} got status ${response.status}`);
        return response.arrayBuffer();
      });
      files.set(toUri(path), new Uint8Array(content));
    }),
    getUri: appProcess.createNativeMethod((path: string) =>
      files.has(toUri(path)) ? toUri(path) : null,
    ),
    listFileNames: appProcess.createNativeMethod((directoryPath: string) =>
      listDescendants(directoryPath)
        .map(({ relativePath }) => relativePath)
        .filter((relativePath) => !relativePath.includes("/")),
    ),
    deleteFile: appProcess.createNativeMethod((path: string) => void files.delete(toUri(path))),
    deleteDirectory: appProcess.createNativeMethod((directoryPath: string) =>
      listDescendants(directoryPath).forEach(({ uri }) => files.delete(uri)),
    ),
    createMultipartPart: appProcess.createNativeMethod(
      ({ uri, name, mimeType }: LocalFile) =>
        new File([Buffer.from(readFile(phone, uri))], name, { type: mimeType }),
    ),
  } satisfies FileStorage;
}
