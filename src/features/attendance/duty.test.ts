import type { AttendanceType } from "@/api/generated";
import { toEpochMs } from "@/lib/dates";
import { buildAttendanceEvent, buildTimestamp, TIME_ZONE, TODAY } from "@test/factories";

import { type AttendanceRecords, computeDuty, findAutoClosedShift } from "./duty";

const TUESDAY = "2026-03-17";
const CLOCK_IN = buildEvent("clock_in", "09:00");
const CLOCK_OUT = buildEvent("clock_out", "18:30");

function buildEvent(type: AttendanceType, time: string) {
  return buildAttendanceEvent({ type, at: buildTimestamp(time) });
}

function buildCorrection(clockInTime: string | null, clockOutTime: string | null) {
  return {
    date: TODAY,
    clockInAt: clockInTime && buildTimestamp(clockInTime),
    clockOutAt: clockOutTime && buildTimestamp(clockOutTime),
  };
}

function getEpochMs(time: string, date = TODAY) {
  return toEpochMs(buildTimestamp(time, date));
}

function computeDutyAt(time: string, records: Partial<AttendanceRecords>, date = TODAY) {
  return computeDuty(
    { events: [], corrections: [], ...records },
    TIME_ZONE,
    getEpochMs(time, date),
  );
}

test("a worker without records is off duty", () => {
  expect(computeDutyAt("09:00", {})).toEqual({ status: "off_duty", previousShift: null });
});

test.each([
  ["09:00", "on_duty"],
  ["18:01", "on_duty"],
  ["23:58", "on_duty"],
  ["23:59", "finished"],
])("at %s, a shift without a clock-out is %s", (time, expected) => {
  expect(computeDutyAt(time, { events: [CLOCK_IN] }).status).toBe(expected);
});

test("a shift that ends after UTC midnight stays on its local date", () => {
  expect(computeDutyAt("19:00", { events: [CLOCK_IN, CLOCK_OUT] })).toEqual({
    status: "finished",
    shift: {
      date: "2026-03-16",
      startMs: getEpochMs("09:00"),
      endMs: getEpochMs("18:30"),
      clockedOut: true,
    },
  });
});

test("the next morning, an open shift has been closed at 23:59", () => {
  const duty = computeDutyAt("08:55", { events: [CLOCK_IN] }, TUESDAY);

  expect(duty.status).toBe("off_duty");
  expect(findAutoClosedShift(duty)?.endMs).toBe(getEpochMs("23:59"));
});

test("a clock-out replaces the automatic close", () => {
  const duty = computeDutyAt("08:55", { events: [CLOCK_IN, CLOCK_OUT] }, TUESDAY);

  expect(findAutoClosedShift(duty)).toBeNull();
});

test("of two clock-ins, the one that the server stored counts", () => {
  const events = [CLOCK_IN, buildEvent("clock_in", "08:30")];

  expect(computeDutyAt("10:00", { events })).toMatchObject({
    shift: { startMs: getEpochMs("09:00") },
  });
});

test("a clock-out before the clock-in does not end the shift", () => {
  const events = [buildEvent("clock_out", "08:00"), CLOCK_IN];

  expect(computeDutyAt("10:00", { events }).status).toBe("on_duty");
});

test("a corrected clock-in starts a shift that has no event", () => {
  expect(computeDutyAt("10:00", { corrections: [buildCorrection("08:45", null)] }).status).toBe(
    "on_duty",
  );
});

test("the newest correction of each time takes precedence", () => {
  const corrections = [buildCorrection("08:30", "17:00"), buildCorrection("08:45", null)];

  expect(computeDutyAt("19:00", { events: [CLOCK_IN, CLOCK_OUT], corrections })).toMatchObject({
    shift: { startMs: getEpochMs("08:45"), endMs: getEpochMs("17:00") },
  });
});
