import type { AttendanceCorrection, AttendanceType } from "@/api/generated";
import type { LocalAttendanceEvent } from "@/features/workerData/workerRecords";
import { type CalendarDate, getEpochMsAt, getLocalDate, toEpochMs } from "@/lib/dates";

const AUTO_CLOSE_TIME = "23:59";

export interface AttendanceRecords {
  events: LocalAttendanceEvent[];
  /** In creation order. */
  corrections: Pick<AttendanceCorrection, "date" | "clockInAt" | "clockOutAt">[];
}

export interface Shift {
  date: CalendarDate;
  startMs: number;
  /** The clock-out or, without one, the time of the automatic close. */
  endMs: number;
  clockedOut: boolean;
}

/** `finished` is off duty after today's shift, when a second clock-in would be refused. */
export type Duty =
  | { status: "off_duty"; previousShift: Shift | null }
  | { status: "on_duty" | "finished"; shift: Shift };

/** Returns the first clock-out from `startMs`. Any later one was made while off duty. */
function findClockOutMs(events: LocalAttendanceEvent[], startMs: number): number | undefined {
  const clockOutTimes = events
    .filter((event) => event.type === "clock_out")
    .map((event) => toEpochMs(event.at))
    .filter((timeMs) => timeMs >= startMs);
  return clockOutTimes.length > 0 ? Math.min(...clockOutTimes) : undefined;
}

/** Combines the records of `date` as the server does. Returns null without a clock-in. */
export function computeShift(
  date: CalendarDate,
  records: AttendanceRecords,
  timeZone: string,
): Shift | null {
  const events = records.events.filter((event) => event.date === date);
  const corrections = records.corrections.filter((correction) => correction.date === date);
  const recordedStart = events.find((event) => event.type === "clock_in")?.at;
  const start = corrections.flatMap(({ clockInAt }) => clockInAt ?? []).at(-1) ?? recordedStart;
  if (start === undefined) return null;

  const startMs = toEpochMs(start);
  const end =
    corrections.flatMap(({ clockOutAt }) => clockOutAt ?? []).at(-1) ??
    // A clock-in corrected to an earlier time keeps the clock-out that followed the recorded one.
    findClockOutMs(events, Math.max(startMs, toEpochMs(recordedStart ?? start))) ??
    findClockOutMs(events, startMs);
  if (end !== undefined) return { date, startMs, endMs: toEpochMs(end), clockedOut: true };

  const endMs = Math.max(startMs, getEpochMsAt(date, AUTO_CLOSE_TIME, timeZone));
  return { date, startMs, endMs, clockedOut: false };
}

function findPreviousShift(
  today: CalendarDate,
  records: AttendanceRecords,
  timeZone: string,
): Shift | null {
  const previousDate = [...records.events, ...records.corrections]
    .map((record) => record.date)
    .filter((date) => date < today)
    .sort()
    .at(-1);
  return previousDate ? computeShift(previousDate, records, timeZone) : null;
}

export function computeDuty(records: AttendanceRecords, timeZone: string, nowMs: number): Duty {
  const today = getLocalDate(nowMs, timeZone);
  const shift = computeShift(today, records, timeZone);
  if (!shift) {
    return { status: "off_duty", previousShift: findPreviousShift(today, records, timeZone) };
  }
  return { status: shift.clockedOut || nowMs >= shift.endMs ? "finished" : "on_duty", shift };
}

export function getNextAttendanceType({ status }: Duty): AttendanceType | null {
  if (status === "finished") return null;
  return status === "on_duty" ? "clock_out" : "clock_in";
}

/** Returns the latest shift if it has ended without a clock-out. */
export function findAutoClosedShift(duty: Duty): Shift | null {
  if (duty.status === "on_duty") return null;
  const latestShift = duty.status === "off_duty" ? duty.previousShift : duty.shift;
  return latestShift?.clockedOut ? null : latestShift;
}
