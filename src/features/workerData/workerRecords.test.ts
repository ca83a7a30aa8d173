import {
  buildAttendanceRecord,
  buildCaptureDeletionRecord,
  buildCaptureRecord,
  buildCheckInRecord,
  buildCheckOutRecord,
  buildTimestamp,
  TIME_ZONE,
} from "@test/factories";

import { mergeWorkerRecords } from "./workerRecords";

const CHECK_IN = buildCheckInRecord();
const FIRST_SAVE = buildCaptureRecord(CHECK_IN);
const SECOND_SAVE = buildCaptureRecord(CHECK_IN, { createdAt: buildTimestamp("09:05") });

function replayRecords(records, snapshot = undefined, syncState = "pending") {
  return mergeWorkerRecords(
    snapshot,
    records.map((record) => ({ record, syncState })),
    TIME_ZONE,
  );
}

test("a clock-out after UTC midnight belongs to the local date", () => {
  const clockOut = buildAttendanceRecord({ type: "clock_out", at: "2026-03-17T00:30:00Z" });

  expect(replayRecords([clockOut]).attendanceEvents[0].date).toBe("2026-03-16");
});

test("the latest save of a form replaces the earlier one, in any order", () => {
  expect(replayRecords([FIRST_SAVE, SECOND_SAVE]).captures).toEqual([SECOND_SAVE.payload]);
  expect(replayRecords([SECOND_SAVE, FIRST_SAVE]).captures).toEqual([SECOND_SAVE.payload]);
});

test("deleting an edited capture does not restore the earlier save", () => {
  const deletion = buildCaptureDeletionRecord(SECOND_SAVE);

  expect(replayRecords([FIRST_SAVE, SECOND_SAVE, deletion]).captures).toEqual([]);
});

test("replaying records that the snapshot contains changes nothing", () => {
  const records = [
    buildAttendanceRecord(),
    CHECK_IN,
    FIRST_SAVE,
    SECOND_SAVE,
    buildCheckOutRecord(CHECK_IN),
  ];
  const snapshot = replayRecords(records);

  expect(replayRecords(records, snapshot)).toEqual(snapshot);
});

test("a failed record still shows", () => {
  expect(replayRecords([CHECK_IN], undefined, "failed").visits).toHaveLength(1);
});
