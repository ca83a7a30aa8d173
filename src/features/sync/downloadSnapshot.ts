import { fetchAllPages } from "@/api/pagination";
import { addCalendarDays, getLocalDate, toTimestamp } from "@/lib/dates";
import type { RecordSnapshot } from "@/storage/OfflineCache";
import { getVisitId, type QueueEntry } from "@/storage/queueEntry";

import type { SyncContext } from "./syncContext";
import { listUnsentRecords } from "./unsentRecords";
import { isFieldRecordEntry } from "./uploadOrder";

const ROUTE_DAY_COUNT = 7;
const ATTENDANCE_HISTORY_DAY_COUNT = 7;

async function fetchSnapshot({ api, profileState }: SyncContext): Promise<RecordSnapshot> {
  const downloadedAt = toTimestamp(Date.now());
  const today = getLocalDate(downloadedAt, profileState.getState().organisation.timezone);
  const routeEndDate = addCalendarDays(today, ROUTE_DAY_COUNT - 1);
  const comingDays = { date: today, endDate: routeEndDate };
  const recentDays = { startDate: addCalendarDays(today, -ATTENDANCE_HISTORY_DAY_COUNT) };
  const fromToday = { startDate: today };

  const [
    routeStops,
    attendanceEvents,
    corrections,
    skips,
    visits,
    previousVisits,
    captures,
    responses,
  ] = await Promise.all([
    fetchAllPages((page) => api.listRouteStops({ query: { ...page, ...comingDays } })),
    fetchAllPages((page) => api.listAttendanceEvents({ query: { ...page, ...recentDays } })),
    fetchAllPages((page) => api.listAttendanceCorrections({ query: { ...page, ...recentDays } })),
    fetchAllPages((page) => api.listRouteSkips({ query: { ...page, ...fromToday } })),
    fetchAllPages((page) => api.listVisits({ query: { ...page, ...fromToday } })),
    fetchAllPages((page) => api.listPreviousVisits({ query: page })),
    fetchAllPages((page) => api.listCaptures({ query: { ...page, ...fromToday } })),
    fetchAllPages((page) => api.listResponses({ query: { ...page, ...fromToday } })),
  ]);
  return {
    downloadedAt,
    routeStartDate: today,
    routeEndDate,
    routeStops,
    attendanceEvents,
    corrections,
    skips,
    visits,
    previousVisits,
    captures,
    responses,
  };
}

function getGroupId(entry: QueueEntry): string {
  return getVisitId(entry.record) ?? entry.id;
}

/**
 * Returns the synced records whose photos have arrived too. A visit's records leave the queue
 * together, since replaying only its earlier ones could restore a deleted capture.
 */
function listCompletedEntries(entries: QueueEntry[]): QueueEntry[] {
  const unsentGroupIds = new Set(listUnsentRecords(entries).map(({ entry }) => getGroupId(entry)));
  return entries
    .filter(isFieldRecordEntry)
    .filter((entry) => entry.syncState === "synced" && !unsentGroupIds.has(getGroupId(entry)));
}

/** Replaces the snapshot, then drops the queue entries that it has made redundant. */
export async function downloadSnapshot(context: SyncContext): Promise<void> {
  const { queue, cache } = context.storage;
  // Only a record acknowledged before the first request is certain to be reflected in the replies.
  const redundantEntries = listCompletedEntries(queue.entries);
  await cache.writeFile("snapshot", await fetchSnapshot(context));
  await queue.removeEntries(redundantEntries);
}
