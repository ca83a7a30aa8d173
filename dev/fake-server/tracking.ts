import { randomUUID } from "node:crypto";

import type { Breach, PingInput, User } from "@/api/generated";
import { type CalendarDate, getLocalDate, SECOND_MS, toEpochMs, toTimestamp } from "@/lib/dates";

import { findAssignedZone, isInAssignedZone } from "./records";
import { getCurrentTimeMs, type State } from "./state";
import { getMemberPosition, getTeamMember, listPingsSince, publishEvent } from "./team";
import { filterByDay, getShift } from "./workDays";

export function computeBreachSeconds(state: State, { startAt, endAt }: Breach): number {
  const durationMs = toEpochMs(endAt ?? getCurrentTimeMs(state)) - toEpochMs(startAt);
  return Math.max(0, Math.floor(durationMs / SECOND_MS));
}

function publishBreach(state: State, user: User, { id, date }: Breach): void {
  const member = getTeamMember(state, user);
  publishEvent(state, { type: "breach", userId: user.id, date, breachIds: [id], member });
}

function findOpenBreach(state: State, user: User, date: CalendarDate): Breach | undefined {
  return filterByDay(state.breaches, user, date).find((breach) => breach.state === "open");
}

function openBreach(state: State, user: User, date: CalendarDate, startAt: string): void {
  const zone = findAssignedZone(state, user);
  if (!zone || findOpenBreach(state, user, date)) return;
  const breach: Breach = {
    id: randomUUID(),
    userId: user.id,
    userName: user.name,
    zoneId: zone.id,
    zoneName: zone.name,
    date,
    state: "open",
    startAt,
    endAt: null,
    durationSeconds: 0,
    autoClosed: false,
  };
  state.breaches.push(breach);
  publishBreach(state, user, breach);
}

export function closeBreach(state: State, user: User, date: CalendarDate, endAt: string): void {
  const breach = findOpenBreach(state, user, date);
  if (!breach) return;
  breach.state = "closed";
  breach.endAt = endAt;
  publishBreach(state, user, breach);
}

/**
 * Stores a ping, or returns false if it is outside duty hours. Only the two newest pings open or
 * close a breach, and none is inconclusive.
 */
export function storePing(state: State, user: User, input: PingInput): boolean {
  const at = toTimestamp(input.at);
  const date = getLocalDate(at, state.organisation.timezone);
  const { clockInAt, clockOutAt } = getShift(state, user, date);
  if (!clockInAt || at < clockInAt || at > (clockOutAt ?? at)) return false;
  if (state.pings.some((ping) => ping.userId === user.id && ping.at === at)) return true;

  const inZone = isInAssignedZone(state, user, input);
  state.pings.push({
    locationMocked: null,
    ...input,
    at,
    userId: user.id,
    inZone,
    inconclusive: false,
  });
  const member = getMemberPosition(state, user);
  publishEvent(state, { type: "ping", userId: user.id, date, member });

  const [newest, previous] = listPingsSince(state, user, clockInAt).reverse();
  if (newest?.inZone) closeBreach(state, user, date, newest.at);
  else if (previous && !previous.inZone && !clockOutAt) openBreach(state, user, date, previous.at);
  return true;
}
