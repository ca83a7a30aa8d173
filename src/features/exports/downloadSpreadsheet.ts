import { buildAuthorizationHeaders } from "@/api/client";
import type { LocalFile } from "@/device/types";
import type { UserSession } from "@/features/session/UserSession";

/** `url` is relative to the API's base URL. */
export type RemoteFile = Omit<LocalFile, "uri"> & { url: string };

async function downloadWithToken(session: UserSession, url: string, path: string): Promise<void> {
  const headers = buildAuthorizationHeaders(await session.tokens.getAccessToken());
  await session.device.files.downloadFile(session.apiBaseUrl + url, path, headers);
}

/**
 * Downloads a file for the share sheet. The receiving app may read it after the sheet has closed,
 * so it remains in the user's cache until the next download or sign-out.
 */
export async function downloadSpreadsheet(
  session: UserSession,
  { url, name, mimeType }: RemoteFile,
  signal?: AbortSignal,
): Promise<LocalFile> {
  const { files, system } = session.device;
  const { exportDirectoryPath } = session.storage.cache;
  // A directory per download, so that an aborted one cannot replace a later file of the same name.
  const path = `${exportDirectoryPath}/${system.createUuid()}/${name}`;

  await files.deleteDirectory(exportDirectoryPath);
  try {
    await downloadWithToken(session, url, path);
  } catch {
    // A download reports no status. An API call renews an expired token, or throws the real cause.
    await session.api.getCurrentUser();
    await downloadWithToken(session, url, path);
  }

  // A download cannot be interrupted, so it may finish after sign-out has deleted the cache.
  if (signal?.aborted) await files.deleteFile(path);
  const uri = await files.getUri(path);
  if (uri === null) throw new Error(`The downloaded file ${path} has been deleted`);
  return { uri, name, mimeType };
}
