import { buildAttendanceEvent, buildFix, buildTimestamp } from "@test/factories";
import { startSession } from "@test/startSession";
import { createTestServer } from "@test/testServer";

import { readDuty, saveAttendanceEvent } from "./attendanceRecords";

function startShift() {
  return startSession({ server: createTestServer({ attendanceEvents: [buildAttendanceEvent()] }) });
}

test("refuses a second clock-in", async () => {
  const { session } = await startShift();
  const fix = { ...buildFix(), accuracyM: 10 };

  expect(await saveAttendanceEvent(session, { type: "clock_in", fix, selfieUrl: null })).toBeNull();
  expect(session.storage.queue.entries).toEqual([]);
});

test("a clock-out ends the shift after the phone's clock was set back", async () => {
  const { session } = await startShift();
  jest.setSystemTime(new Date(buildTimestamp("08:40")));

  await saveAttendanceEvent(session, { type: "clock_out", fix: null, selfieUrl: null });

  expect(readDuty(session).status).toBe("finished");
});
