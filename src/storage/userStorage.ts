import type { Device } from "@/device/Device";
import { logError } from "@/lib/errorLog";
import { parseMediaId } from "@/lib/mediaUrl";

import { DraftStorage } from "./DraftStorage";
import { OfflineCache } from "./OfflineCache";
import { PhotoFiles } from "./PhotoFiles";
import { RecordQueue } from "./RecordQueue";

/** One user's data on this phone. Signing out deletes only `cache`. */
export interface UserStorage {
  queue: RecordQueue;
  drafts: DraftStorage;
  photos: PhotoFiles;
  cache: OfflineCache;
}

export async function openUserStorage(device: Device, userId: string): Promise<UserStorage> {
  const storage: UserStorage = {
    queue: new RecordQueue(device, userId),
    drafts: new DraftStorage(device.keyValueStorage, userId),
    photos: new PhotoFiles(device, userId),
    cache: new OfflineCache(device.files, userId),
  };
  await Promise.all([
    storage.queue.loadEntries(),
    storage.drafts.loadDrafts(),
    storage.cache.loadFiles(),
  ]);
  // Safe only now: later, a screen may hold a photo that nothing in storage references yet.
  await deleteUnreferencedPhotos(storage).catch(logError);
  return storage;
}

async function deleteUnreferencedPhotos({
  queue,
  drafts,
  photos,
  cache,
}: UserStorage): Promise<void> {
  const { captures = [], responses = [] } = cache.state.getState().snapshot ?? {};
  const owners = [...queue.entries, ...drafts.drafts, ...captures, ...responses];
  const referencedIds = new Set(owners.flatMap((owner) => owner.photoUrls).map(parseMediaId));

  for (const mediaId of await photos.listMediaIds()) {
    const uploads = queue.entries.filter(
      ({ record }) => record.kind === "photo" && record.mediaId === mediaId,
    );
    if (referencedIds.has(mediaId) || uploads.some((entry) => entry.syncState !== "synced"))
      continue;
    await queue.removeEntries(uploads);
    await photos.deletePhoto(mediaId);
  }
}
