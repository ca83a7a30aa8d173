import { MINUTE_MS, SECOND_MS } from "@/lib/dates";
import { type FieldRecord, getVisitId, type QueueEntry } from "@/storage/queueEntry";

const MAX_PING_BATCH_SIZE = 500;
const INITIAL_RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS];
export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export type FieldRecordEntry = QueueEntry & { record: FieldRecord };

export function isFieldRecordEntry(entry: QueueEntry): entry is FieldRecordEntry {
  return entry.record.kind !== "photo" && entry.record.kind !== "ping";
}

function isPending(entry: QueueEntry): boolean {
  return entry.syncState === "pending";
}

/** A failed record holds back the later records of its visit, and no others. */
export function isBlocked(entry: QueueEntry, entries: QueueEntry[]): boolean {
  const visitId = getVisitId(entry.record);
  return (
    visitId !== null &&
    entries.some(
      (other) =>
        other.syncState === "failed" &&
        other.sequence < entry.sequence &&
        getVisitId(other.record) === visitId,
    )
  );
}

export function selectNextFieldRecord(entries: QueueEntry[]): QueueEntry[] {
  const nextEntry = entries.find(
    (entry) => isPending(entry) && isFieldRecordEntry(entry) && !isBlocked(entry, entries),
  );
  return nextEntry ? [nextEntry] : [];
}

export function selectNextPhoto(entries: QueueEntry[]): QueueEntry[] {
  const nextEntry = entries.find((entry) => isPending(entry) && entry.record.kind === "photo");
  return nextEntry ? [nextEntry] : [];
}

/** Pings wait for a pending clock-in, since the server discards those outside duty hours. */
export function selectNextPings(entries: QueueEntry[]): QueueEntry[] {
  const pendingEntries = entries.filter(isPending);
  const clockIn = pendingEntries.find(
    ({ record }) => record.kind === "attendance" && record.payload.type === "clock_in",
  );
  return pendingEntries
    .filter(
      ({ record, sequence }) =>
        record.kind === "ping" && sequence < (clockIn?.sequence ?? Infinity),
    )
    .slice(0, MAX_PING_BATCH_SIZE);
}
