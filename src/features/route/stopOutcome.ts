import type { RouteSkipInput, RouteStop, StopStatus, VisitStatus } from "@/api/generated";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { toEpochMs } from "@/lib/dates";

export type StopOutcome = Pick<RouteStop, "status" | "visitId" | "skipReason">;

const STOP_STATUS_BY_VISIT_STATUS: Record<VisitStatus, StopStatus> = {
  completed: "visited",
  in_progress: "in_progress",
  cancelled: "skipped",
};

export function sortVisitsByCheckIn(visits: LocalVisit[]): LocalVisit[] {
  return [...visits].sort(
    (first, second) => toEpochMs(first.checkInAt) - toEpochMs(second.checkInAt),
  );
}

export function getVisitOutcome({ id, status, cancelReason }: LocalVisit): StopOutcome {
  return { status: STOP_STATUS_BY_VISIT_STATUS[status], visitId: id, skipReason: cancelReason };
}

/** Derives a stop's state from the visits and skips of its store and date, as the server does. */
export function computeStopOutcome(visits: LocalVisit[], skips: RouteSkipInput[]): StopOutcome {
  const filterVisits = (status: VisitStatus): LocalVisit[] =>
    sortVisitsByCheckIn(visits.filter((visit) => visit.status === status));
  const visit =
    filterVisits("completed").at(0) ??
    filterVisits("in_progress").at(-1) ??
    filterVisits("cancelled").at(-1);
  if (visit) return getVisitOutcome(visit);

  const skip = skips.at(-1);
  return { status: skip ? "skipped" : "pending", visitId: null, skipReason: skip?.reason ?? null };
}
