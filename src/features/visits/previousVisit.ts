import type { Visit } from "@/api/generated";
import { toEpochMs } from "@/lib/dates";
import type { RecordSnapshot } from "@/storage/OfflineCache";

/** Returns the latest completed visit to the store, among those that the server can show. */
export function findPreviousVisit(
  { previousVisits, visits }: Pick<RecordSnapshot, "previousVisits" | "visits">,
  storeId: string,
): Visit | undefined {
  return [...previousVisits, ...visits]
    .filter((visit) => visit.storeId === storeId && visit.status === "completed")
    .sort((first, second) => toEpochMs(second.checkInAt) - toEpochMs(first.checkInAt))[0];
}
