import { type CalendarDate, type ClockTime, getEpochMsAt, toTimestamp } from "@/lib/dates";

export const TIME_ZONE = "America/Mexico_City";
/** A Monday. */
export const TODAY = "2026-03-16";

/** Returns the instant at which the organisation's clocks show `time`. */
export function buildTimestamp(time: ClockTime, date: CalendarDate = TODAY) {
  return toTimestamp(getEpochMsAt(date, time, TIME_ZONE));
}

/** The fake clock's time at the start of every test. */
export const NOW = buildTimestamp("09:00");
