import type { User } from "@/api/generated";
import { toTimestamp } from "@/lib/dates";
import type { Position } from "@/lib/geometry";

import { findAssignedZone } from "../records";
import { getCurrentDate, type State } from "../state";
import { storePing } from "../tracking";
import { getShift, listRouteStops } from "../workDays";

const PING_COUNT_PER_LEG = 10;
/** About 900 m. */
const DETOUR_DISTANCE_DEGREES = 0.008;

export interface PingReplay {
  start(intervalMs: number): void;
  stop(): void;
}

/** Returns evenly spaced positions along the closed path through `waypoints`. */
function interpolateTrack(waypoints: Position[]): Position[] {
  return waypoints.flatMap((start, legIndex) => {
    const end = waypoints[(legIndex + 1) % waypoints.length] ?? start;
    return Array.from({ length: PING_COUNT_PER_LEG }, (_, index) => ({
      lat: start.lat + ((end.lat - start.lat) * index) / PING_COUNT_PER_LEG,
      lng: start.lng + ((end.lng - start.lng) * index) / PING_COUNT_PER_LEG,
    }));
  });
}

function buildTrack(state: State, user: User, leavesZone: boolean): Position[] {
  const stops = listRouteStops(state, user, getCurrentDate(state));
  const zone = findAssignedZone(state, user);
  if (!leavesZone || !zone || !stops[0]) return interpolateTrack(stops);
  const lat = Math.max(...zone.polygon.map((vertex) => vertex.lat)) + DETOUR_DISTANCE_DEGREES;
  return interpolateTrack([{ lat, lng: stops[0].lng }, ...stops]);
}

/** Moves the workers who are now on duty around their routes. The first one also leaves the zone. */
export function createPingReplay(state: State): PingReplay {
  const tracks = state.users
    .filter((user) => getShift(state, user, getCurrentDate(state)).clockInAt)
    .map((user, index) => ({ user, positions: buildTrack(state, user, index === 0) }));
  let timer: ReturnType<typeof setInterval> | undefined;
  let pingIndex = 0;

  function storeNextPings(): void {
    const at = toTimestamp(Date.now());
    for (const { user, positions } of tracks) {
      const position = positions[pingIndex % positions.length];
      if (position) storePing(state, user, { ...position, at, accuracyM: 10 });
    }
    pingIndex += 1;
  }

  return {
    start(intervalMs) {
      clearInterval(timer);
      timer = setInterval(storeNextPings, intervalMs);
      storeNextPings();
    },
    stop: () => clearInterval(timer),
  };
}
