import type { RouteStop } from "@/api/generated";
import type { LocalVisit, WorkerRecords } from "@/features/workerData/workerRecords";
import type { CalendarDate } from "@/lib/dates";
import type { RecordSnapshot } from "@/storage/OfflineCache";

import { computeStopOutcome, sortVisitsByCheckIn } from "./stopOutcome";

type CachedRoutes = Pick<RecordSnapshot, "routeStops" | "routeStartDate" | "routeEndDate">;

/** A stop whose state includes the records that the server has not received yet. */
export interface LocalStop extends RouteStop {
  /** The visit that decides `status`. */
  visit: LocalVisit | undefined;
}

export interface DayRoute {
  date: CalendarDate;
  /** `expired`: `date` is outside the dates that the phone has downloaded. */
  cacheStatus: "missing" | "expired" | "current";
  stops: LocalStop[];
  visitedCount: number;
  /** The first pending stop. */
  nextStop: LocalStop | undefined;
  /** Planned and unplanned visits, in check-in order. */
  visits: LocalVisit[];
  /** A visit left open on an earlier date does not count. */
  openVisit: LocalVisit | undefined;
  lastCompletedVisit: LocalVisit | undefined;
}

function getCacheStatus(
  date: CalendarDate,
  routes: CachedRoutes | undefined,
): DayRoute["cacheStatus"] {
  if (!routes) return "missing";
  return routes.routeStartDate <= date && date <= routes.routeEndDate ? "current" : "expired";
}

export function computeDayRoute(
  date: CalendarDate,
  routes: CachedRoutes | undefined,
  records: Pick<WorkerRecords, "visits" | "skips">,
): DayRoute {
  const visits = sortVisitsByCheckIn(records.visits.filter((visit) => visit.date === date));
  const skips = records.skips.filter((skip) => skip.date === date);
  const stops = (routes?.routeStops ?? [])
    .filter((stop) => stop.date === date)
    .sort((first, second) => first.seq - second.seq)
    .map((stop) => {
      const outcome = computeStopOutcome(
        visits.filter((visit) => visit.storeId === stop.storeId),
        skips.filter((skip) => skip.storeId === stop.storeId),
      );
      return { ...stop, ...outcome, visit: visits.find((visit) => visit.id === outcome.visitId) };
    });

  return {
    date,
    cacheStatus: getCacheStatus(date, routes),
    stops,
    visitedCount: stops.filter((stop) => stop.status === "visited").length,
    nextStop: stops.find((stop) => stop.status === "pending"),
    visits,
    openVisit: visits.filter((visit) => visit.status === "in_progress").at(-1),
    lastCompletedVisit: visits.filter((visit) => visit.status === "completed").at(-1),
  };
}
