import { HOUR_MS, SECOND_MS, toEpochMs } from "@/lib/dates";
import { buildShift, buildTimestamp, TIME_ZONE, TODAY } from "@test/factories";

import { buildCorrection, computeCorrectedDurationMs, findTimeProblem } from "./correction";

const NOON_MS = toEpochMs(buildTimestamp("12:00"));
const OPEN_SHIFT = buildShift("09:00");
/** Clocked in at 09:00:40. */
const TARGET = {
  userId: "worker",
  date: TODAY,
  timeZone: TIME_ZONE,
  shift: { ...OPEN_SHIFT, startMs: OPEN_SHIFT.startMs + 40 * SECOND_MS },
};

test.each([
  ["clockIn", null, "11:00", "clockInMissing"],
  ["clockIn", "12:01", null, "inFuture"],
  ["clockOut", "09:00", "12:01", "inFuture"],
  ["clockOut", "09:00", "08:59", "wrongOrder"],
  ["clockOut", "09:00", null, "unchanged"],
  ["clockOut", "08:30", null, null],
  ["clockOut", "09:00", "12:00", null],
] as const)(
  "at noon, %s of %s to %s has the problem %s",
  (name, clockIn, clockOut, expectedProblem) => {
    expect(findTimeProblem(name, { clockIn, clockOut }, TARGET, NOON_MS)).toBe(expectedProblem);
  },
);

test("a day that has ended needs a clock-out", () => {
  const times = { clockIn: "08:30", clockOut: null };

  expect(findTimeProblem("clockOut", times, TARGET, NOON_MS + 24 * HOUR_MS)).toBe(
    "clockOutMissing",
  );
});

test("only the changed time is sent, in the organisation's time zone", () => {
  expect(buildCorrection({ clockIn: "09:00", clockOut: "18:30" }, " Forgot ", TARGET)).toEqual({
    userId: "worker",
    date: "2026-03-16",
    clockInAt: null,
    clockOutAt: "2026-03-17T00:30:00.000Z",
    reason: "Forgot",
  });
});

test("equal times are both sent, so that they void the shift", () => {
  expect(buildCorrection({ clockIn: "09:00", clockOut: "09:00" }, "Day off", TARGET)).toMatchObject(
    {
      clockInAt: "2026-03-16T15:00:00.000Z",
      clockOutAt: "2026-03-16T15:00:00.000Z",
    },
  );
});

test("the corrected duration keeps the seconds of an unchanged time", () => {
  expect(computeCorrectedDurationMs({ clockIn: "09:00", clockOut: "10:00" }, TARGET)).toBe(
    3_560_000,
  );
});
