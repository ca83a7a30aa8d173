import { lengthToDegrees } from "@turf/helpers";

import type { RouteStop } from "@/api/generated";
import { computeDayRoute } from "@/features/route/dayRoute";
import type { UserSession } from "@/features/session/UserSession";
import { mergeWorkerRecords } from "@/features/workerData/workerRecords";
import { getLocalDate } from "@/lib/dates";
import type { Position } from "@/lib/geometry";

const FAR_DISTANCE_M = 400;
const DISTANCE_OUTSIDE_ZONE_M = 320;

export function moveNorth({ lat, lng }: Position, distanceM: number): Position {
  return { lat: lat + lengthToDegrees(distanceM, "meters"), lng };
}

/** Reads the app's own storage, so the result is also right in airplane mode. */
function findNextStop({ storage, profileState }: UserSession): RouteStop | undefined {
  const { timezone } = profileState.getState().organisation;
  const { snapshot } = storage.cache.state.getState();
  const records = mergeWorkerRecords(snapshot, storage.queue.entries, timezone);
  const { stops, nextStop } = computeDayRoute(
    getLocalDate(Date.now(), timezone),
    snapshot,
    records,
  );
  return stops.find((stop) => stop.status === "in_progress") ?? nextStop;
}

export function getNextStorePosition(session: UserSession): Position {
  const stop = findNextStop(session);
  if (!stop) throw new Error("This user has no stop left today.");
  return { lat: stop.lat, lng: stop.lng };
}

export function getPositionFarFromStore(session: UserSession): Position {
  return moveNorth(getNextStorePosition(session), FAR_DISTANCE_M);
}

export function getPositionOutsideZone({ storage, profileState }: UserSession): Position {
  const { zoneId } = profileState.getState().user;
  const zone = storage.cache.state.getState().zones?.items.find(({ id }) => id === zoneId);
  if (!zone) throw new Error("This user has no zone.");
  const northernVertex = zone.polygon.reduce((best, vertex) =>
    vertex.lat > best.lat ? vertex : best,
  );
  return moveNorth(northernVertex, DISTANCE_OUTSIDE_ZONE_M);
}
