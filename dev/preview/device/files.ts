import type { FileStorage } from "@/device/storage";

import { fetchOverConnection } from "./network";

/** Files are entries of the browser's Cache Storage, keyed by their path. */
const CACHE_NAME = "preview/files";

/** Keeps the URI of an unchanged file stable, as it is on a phone. */
const objectUrlsByPath = new Map<string, string>();

function toCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

async function readFile(path: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(toCacheKey(path)))?.blob();
}

async function writeFile(path: string, content: Blob | string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(toCacheKey(path), new Response(content));
  objectUrlsByPath.delete(path);
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(toCacheKey(path));
  objectUrlsByPath.delete(path);
}

/** Returns the files at any depth below `directoryPath`, relative to it. */
async function listRelativePaths(directoryPath: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const prefix = `${directoryPath}/`;
  return (await cache.keys())
    .map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)))
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}

export async function readUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const files: FileStorage = {
  readText: async (path) => (await readFile(path))?.text() ?? null,
  writeText: writeFile,
  importFile: async (sourceUri, path) => writeFile(path, await readUri(sourceUri)),
  async downloadFile(url, path, headers) {
    const response = await fetchOverConnection(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered HTTP status ${response.status}`);
    await writeFile(path, await response.blob());
  },
  async getUri(path) {
    const content = await readFile(path);
    if (!content) return null;
    const uri = objectUrlsByPath.get(path) ?? URL.createObjectURL(content);
    objectUrlsByPath.set(path, uri);
    return uri;
  },
  async listFileNames(directoryPath) {
    return (await listRelativePaths(directoryPath)).filter((path) => !path.includes("/"));
  },
  deleteFile,
  async deleteDirectory(directoryPath) {
    const relativePaths = await listRelativePaths(directoryPath);
    await Promise.all(relativePaths.map((path) => deleteFile(`${directoryPath}/${path}`)));
  },
  async createMultipartPart({ uri, name, mimeType }) {
    return new File([await readUri(uri)], name, { type: mimeType });
  },
};
