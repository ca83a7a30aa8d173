import type {
  DutyState,
  LiveEvent,
  LocationPing,
  TeamMember,
  TeamMemberPosition,
  User,
} from "@/api/generated";

import { sortItems } from "./collections";
import { canReadUser } from "./scoping";
import { getCurrentDate, type State } from "./state";
import { filterByDay, getShift, listRouteStops, type Shift } from "./workDays";

/** Returns the user's pings from `startAt` on, in time order. */
export function listPingsSince(state: State, user: User, startAt: string): LocationPing[] {
  const pings = state.pings.filter((ping) => ping.userId === user.id && ping.at >= startAt);
  return sortItems(pings, (ping) => ping.at);
}

function getDutyState({ clockInAt, clockOutAt }: Shift): DutyState {
  if (!clockInAt) return "not_started";
  return clockOutAt ? "off_duty" : "on_duty";
}

export function getMemberPosition(state: State, user: User): TeamMemberPosition {
  const { clockIn, clockOut } = getShift(state, user, getCurrentDate(state));
  const ping = clockIn && !clockOut ? listPingsSince(state, user, clockIn.at).at(-1) : undefined;
  const source = ping ?? clockOut ?? clockIn;
  const position = source?.lat === null ? undefined : source;
  return {
    userId: user.id,
    at: position?.at ?? null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    inZone: position?.inZone ?? null,
    inconclusive: position ? (ping?.inconclusive ?? false) : null,
    locationMocked: position?.locationMocked ?? null,
    trackingMode: state.trackingModeByUserId.get(user.id) ?? null,
  };
}

export function getTeamMember(state: State, user: User): TeamMember {
  const date = getCurrentDate(state);
  const shift = getShift(state, user, date);
  const stops = listRouteStops(state, user, date);
  const breach = filterByDay(state.breaches, user, date).find((row) => row.state === "open");
  return {
    ...getMemberPosition(state, user),
    name: user.name,
    zoneId: user.zoneId,
    dutyState: getDutyState(shift),
    clockInAt: shift.clockInAt,
    clockOutAt: shift.clockOutAt,
    breachStartAt: breach?.startAt ?? null,
    visitedCount: stops.filter((stop) => stop.status === "visited").length,
    totalCount: stops.length,
  };
}

/** Sends `event` to each open stream whose caller may read the event's user. */
export function publishEvent(state: State, event: LiveEvent): void {
  const user = state.users.find(({ id }) => id === event.userId);
  for (const stream of state.streams) {
    if (user && canReadUser(stream.caller, user)) {
      stream.sendText(`event:${event.type}\ndata:${JSON.stringify(event)}\n\n`);
    }
  }
}
