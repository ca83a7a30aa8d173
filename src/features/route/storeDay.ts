import type { StopStatus } from "@/api/generated";
import type { DayRoute } from "@/features/route/dayRoute";
import { computeStopOutcome } from "@/features/route/stopOutcome";
import type { LocalVisit } from "@/features/workerData/workerRecords";

/** One store's state today, whether or not it is on the route. */
export interface StoreDay {
  /** The stop's number, or null where a visit is unplanned. */
  seq: number | null;
  status: StopStatus;
  skipReason: string | null;
  /** The visit that decides `status`. */
  visit: LocalVisit | undefined;
}

export function computeStoreDay({ stops, visits }: DayRoute, storeId: string): StoreDay {
  const stop = stops.find((candidate) => candidate.storeId === storeId);
  if (stop) return stop;
  const storeVisits = visits.filter((visit) => visit.storeId === storeId);
  const { status, skipReason, visitId } = computeStopOutcome(storeVisits, []);
  return { seq: null, status, skipReason, visit: storeVisits.find(({ id }) => id === visitId) };
}
