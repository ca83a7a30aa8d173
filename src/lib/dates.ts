import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

/** A calendar date, as `yyyy-MM-dd`. Such strings compare in date order. */
export type CalendarDate = string;
/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;
/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const CALENDAR_DATE_PATTERN = "yyyy-MM-dd";
const CLOCK_TIME_PATTERN = "HH:mm";

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Returns the difference between two times as they are displayed, which is without seconds. */
export function computeDisplayedDurationMs(start: Instant, end: Instant): number {
  const startMinute = Math.floor(toEpochMs(start) / MINUTE_MS);
  const endMinute = Math.floor(toEpochMs(end) / MINUTE_MS);
  return (endMinute - startMinute) * MINUTE_MS;
}

/** The inverse of `parseISO` for a calendar date; use the pair around date-fns arithmetic. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, CALENDAR_DATE_PATTERN);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return toCalendarDate(new TZDate(toEpochMs(instant), timeZone));
}

export function getLocalTime(instant: Instant, timeZone: string): ClockTime {
  return format(new TZDate(toEpochMs(instant), timeZone), CLOCK_TIME_PATTERN);
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time`. */
export function getEpochMsAt(date: CalendarDate, time: ClockTime, timeZone: string): number {
  const pattern = `${CALENDAR_DATE_PATTERN} ${CLOCK_TIME_PATTERN}`;
  return parse(`${date} ${time}`, pattern, new TZDate(toEpochMs(date), timeZone)).getTime();
}
