import type { RequestErrorCode } from "@/api/RequestError";
import { formatMediaUrl } from "@/lib/mediaUrl";
import type { QueueEntry } from "@/storage/queueEntry";

import { type FieldRecordEntry, isBlocked, isFieldRecordEntry } from "./uploadOrder";

/** Refusals that no retry, and no change by an administrator, can reverse. */
const IRREVERSIBLE_ERROR_CODES: RequestErrorCode[] = [
  "already_clocked_in",
  "visit_closed",
  // Another phone deleted the capture. Dismissing the check-out reopens the visit.
  "required_form_missing",
  "id_conflict",
  "invalid_image",
];

/** A record as the user sees it: together with its photos, and unsent until all have arrived. */
export interface UnsentRecord {
  entry: FieldRecordEntry;
  /** The record's own entry and those of its photos that the server refused. */
  failedEntries: QueueEntry[];
  unsentPhotoCount: number;
  /** Whether it waits for an earlier failed record of the same visit. */
  blocked: boolean;
}

function isUnsent({ syncState }: QueueEntry): boolean {
  return syncState === "pending" || syncState === "failed";
}

function isFailed({ syncState }: QueueEntry): boolean {
  return syncState === "failed";
}

/** Returns what the sync badge counts. Pings are not included. */
export function listUnsentRecords(entries: QueueEntry[]): UnsentRecord[] {
  const allFailedEntries = entries.filter(isFailed);
  const unsentPhotoByUrl = new Map<string, QueueEntry>();
  for (const entry of entries.filter(isUnsent)) {
    if (entry.record.kind === "photo")
      unsentPhotoByUrl.set(formatMediaUrl(entry.record.mediaId), entry);
  }

  return entries
    .filter(isFieldRecordEntry)
    .map((entry) => {
      const unsentPhotos = entry.photoUrls.flatMap((url) => unsentPhotoByUrl.get(url) ?? []);
      return {
        entry,
        failedEntries: [entry, ...unsentPhotos].filter(isFailed),
        unsentPhotoCount: unsentPhotos.length,
        blocked: isBlocked(entry, allFailedEntries),
      };
    })
    .filter(({ entry, unsentPhotoCount }) => isUnsent(entry) || unsentPhotoCount > 0);
}

export function hasFailed({ failedEntries }: UnsentRecord): boolean {
  return failedEntries.length > 0;
}

/** Any other failure stays listed, so that work which can still be sent is never given up. */
export function isDismissible({ errorCode }: QueueEntry): boolean {
  return errorCode !== null && IRREVERSIBLE_ERROR_CODES.includes(errorCode);
}
