import type { AttendanceCorrectionInput } from "@/api/generated";
import type { Shift } from "@/features/attendance/duty";
import {
  type CalendarDate,
  type ClockTime,
  getEpochMsAt,
  getLocalDate,
  getLocalTime,
  toTimestamp,
} from "@/lib/dates";

export type TimeFieldName = "clockIn" | "clockOut";
export type ShiftTimes = Record<TimeFieldName, ClockTime | null>;
export type TimeProblem =
  "clockInMissing" | "clockOutMissing" | "inFuture" | "wrongOrder" | "unchanged";

/** The day that a correction applies to. */
export interface CorrectionTarget {
  userId: string;
  date: CalendarDate;
  shift: Shift | null;
  timeZone: string;
}

export function getShiftTimes({ shift, timeZone }: CorrectionTarget): ShiftTimes {
  return {
    clockIn: shift ? getLocalTime(shift.startMs, timeZone) : null,
    clockOut: shift?.clockedOut ? getLocalTime(shift.endMs, timeZone) : null,
  };
}

/** Returns the instant to send for `name`, or null to keep the current one with its seconds. */
function getCorrectedMs(
  name: TimeFieldName,
  times: ShiftTimes,
  target: CorrectionTarget,
): number | null {
  const time = times[name];
  // Equal times void a shift. Both are sent, since the seconds of a kept one could invert them.
  const isKept = time === getShiftTimes(target)[name] && times.clockIn !== times.clockOut;
  return time === null || isKept ? null : getEpochMsAt(target.date, time, target.timeZone);
}

export function findTimeProblem(
  name: TimeFieldName,
  times: ShiftTimes,
  target: CorrectionTarget,
  nowMs: number,
): TimeProblem | null {
  const { clockIn, clockOut } = times;
  const correctedMs = getCorrectedMs(name, times, target);
  if (correctedMs !== null && correctedMs > nowMs) return "inFuture";
  if (name === "clockIn") return clockIn === null ? "clockInMissing" : null;

  // Without a clock-out, a day that has ended would be paid until 23:59.
  if (clockOut === null && target.date < getLocalDate(nowMs, target.timeZone))
    return "clockOutMissing";
  if (clockIn === null) return null;
  if (clockOut !== null && clockOut < clockIn) return "wrongOrder";
  const currentTimes = getShiftTimes(target);
  return clockIn === currentTimes.clockIn && clockOut === currentTimes.clockOut
    ? "unchanged"
    : null;
}

/** Returns the length of the corrected shift, or null while it is incomplete or inverted. */
export function computeCorrectedDurationMs(
  times: ShiftTimes,
  target: CorrectionTarget,
): number | null {
  const startMs = getCorrectedMs("clockIn", times, target) ?? target.shift?.startMs;
  const endMs = getCorrectedMs("clockOut", times, target) ?? target.shift?.endMs;
  if (times.clockOut === null || startMs === undefined || endMs === undefined) return null;
  return endMs < startMs ? null : endMs - startMs;
}

export function buildCorrection(
  times: ShiftTimes,
  reason: string,
  target: CorrectionTarget,
): Omit<AttendanceCorrectionInput, "id"> {
  const clockInMs = getCorrectedMs("clockIn", times, target);
  const clockOutMs = getCorrectedMs("clockOut", times, target);
  return {
    userId: target.userId,
    date: target.date,
    clockInAt: clockInMs === null ? null : toTimestamp(clockInMs),
    clockOutAt: clockOutMs === null ? null : toTimestamp(clockOutMs),
    reason: reason.trim(),
  };
}
