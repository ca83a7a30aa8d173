import { Mutex } from "async-mutex";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage } from "../storage";

/**
 * The library overwrites a file by deleting it and then renaming, which is not atomic. Complete new
 * content is therefore first renamed to `<path>.replacement`. If the process dies after that, the
 * next access to `path` finishes the replacement.
 */
const REPLACEMENT_SUFFIX = ".replacement";

const mutex = new Mutex();

function getReplacementFile(path: string): File {
  return new File(Paths.document, path + REPLACEMENT_SUFFIX);
}

async function finishReplacement(path: string): Promise<void> {
  const replacementFile = getReplacementFile(path);
  if (replacementFile.exists) {
    await replacementFile.move(new File(Paths.document, path), { overwrite: true });
  }
}

function replaceFile(path: string, sourceFile: File): Promise<void> {
  return mutex.runExclusive(async () => {
    await finishReplacement(path);
    const replacementFile = getReplacementFile(path);
    replacementFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await sourceFile.move(replacementFile);
    await finishReplacement(path);
  });
}

async function writeFile(path: string, writeContent: (file: File) => unknown): Promise<void> {
  const temporaryName = randomUUID();
  try {
    const temporaryFile = new File(Paths.cache, temporaryName);
    await writeContent(temporaryFile);
    await replaceFile(path, temporaryFile);
  } finally {
    // `move` changes the URI of its `File`, so the original location needs a new instance.
    deleteIfPresent(new File(Paths.cache, temporaryName));
  }
}

function accessFile<Result>(
  path: string,
  operation: (file: File) => Result | Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    await finishReplacement(path);
    return operation(new File(Paths.document, path));
  });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listFileNames(directory: Directory): string[] {
  if (!directory.exists) return [];
  const files = directory.list().filter((entry) => entry instanceof File);
  return [...new Set(files.map((file) => file.name.replace(REPLACEMENT_SUFFIX, "")))];
}

export const fileStorage: FileStorage = {
  readText: (path) => accessFile(path, (file) => (file.exists ? file.text() : null)),
  writeText: (path, text) => writeFile(path, (file) => file.write(text)),
  importFile: (sourceUri, path) => replaceFile(path, new File(sourceUri)),
  downloadFile: (url, path, headers) =>
    writeFile(path, (file) => File.downloadFileAsync(url, file, { headers })),
  getUri: (path) => accessFile(path, (file) => (file.exists ? file.uri : null)),
  listFileNames: (directoryPath) =>
    mutex.runExclusive(() => listFileNames(new Directory(Paths.document, directoryPath))),
  deleteFile: (path) => accessFile(path, deleteIfPresent),
  deleteDirectory: (directoryPath) =>
    mutex.runExclusive(() => deleteIfPresent(new Directory(Paths.document, directoryPath))),

  async createMultipartPart({ uri, name, mimeType }) {
    // React Native's XMLHttpRequest streams this shape from disk. The DOM types know only `Blob`.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
