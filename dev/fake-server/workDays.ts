import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

import type { AttendanceEvent, RouteStop, User } from "@/api/generated";
import { computeShift } from "@/features/attendance/duty";
import { computeStopOutcome, type StopOutcome } from "@/features/route/stopOutcome";
import { addCalendarDays, type CalendarDate, toTimestamp } from "@/lib/dates";

import { getCurrentDate, type State } from "./state";

export interface Shift {
  clockIn?: AttendanceEvent;
  clockOut?: AttendanceEvent;
  /** The times of the events, unless a correction replaces them. */
  clockInAt: string | null;
  clockOutAt: string | null;
}

export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addCalendarDays(date, 1)) dates.push(date);
  return dates;
}

export function filterByDay<Row extends { userId: string; date: CalendarDate }>(
  rows: Row[],
  user: User,
  date: CalendarDate,
): Row[] {
  return rows.filter((row) => row.userId === user.id && row.date === date);
}

export function getShift(state: State, user: User, date: CalendarDate): Shift {
  const events = filterByDay(state.attendanceEvents, user, date);
  const corrections = filterByDay(state.corrections, user, date);
  const shift = computeShift(date, { events, corrections }, state.organisation.timezone);
  return {
    clockIn: events.find((event) => event.type === "clock_in"),
    clockOut: events.find((event) => event.type === "clock_out"),
    clockInAt: shift && toTimestamp(shift.startMs),
    clockOutAt: shift?.clockedOut ? toTimestamp(shift.endMs) : null,
  };
}

function getStopOutcome(
  state: State,
  user: User,
  date: CalendarDate,
  storeId: string,
): StopOutcome {
  const visits = filterByDay(state.visits, user, date).filter((row) => row.storeId === storeId);
  const skips = filterByDay(state.skips, user, date).filter((row) => row.storeId === storeId);
  return computeStopOutcome(visits, skips);
}

/** Expands the current schedules. Unlike the real server, it does not freeze past dates. */
export function listRouteStops(state: State, user: User, date: CalendarDate): RouteStop[] {
  const storeIds = state.schedules
    .filter(
      ({ userId, weekdays }) => userId === user.id && weekdays.includes(getISODay(parseISO(date))),
    )
    .filter(({ validFrom, validTo }) => validFrom <= date && date <= (validTo ?? date))
    .flatMap((schedule) => schedule.storeIds);
  const dateHasEnded = date < getCurrentDate(state);
  return [...new Set(storeIds)]
    .flatMap((storeId) => state.stores.filter((store) => store.id === storeId && store.active))
    .map((store, index) => {
      const outcome = getStopOutcome(state, user, date, store.id);
      return {
        ...outcome,
        status: dateHasEnded && outcome.status !== "visited" ? "skipped" : outcome.status,
        date,
        userId: user.id,
        seq: index + 1,
        storeId: store.id,
        storeName: store.name,
        storeAddress: store.address,
        lat: store.lat,
        lng: store.lng,
      };
    });
}
