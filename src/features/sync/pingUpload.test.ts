import { flushPendingWork } from "@test/advanceTime";
import { buildAttendanceEvent, buildAttendanceRecord, buildPingRecord } from "@test/factories";
import {
  countUnsentRecords,
  getSyncStates,
  saveRecords,
  startSyncSession,
} from "@test/syncSession";

const ON_DUTY = { attendanceEvents: [buildAttendanceEvent()] };

/** Leaves out the tracker's own reports of its mode, which carry no ping. */
function listPingRequests(server) {
  return server.getRequests("POST /pings").filter(({ body }) => body.pings.length > 0);
}

test("pings wait while their clock-in is pending", async () => {
  const { session, server } = await startSyncSession();
  const resumeClockIn = server.suspendRequests("POST /attendance");
  await saveRecords(session, [buildAttendanceRecord(), buildPingRecord(1)]);
  expect(listPingRequests(server)).toHaveLength(0);

  resumeClockIn();
  await flushPendingWork();

  expect(listPingRequests(server)).toHaveLength(1);
});

test("a refused clock-in does not hold back pings", async () => {
  const { session, server } = await startSyncSession(ON_DUTY);

  await saveRecords(session, [buildAttendanceRecord(), buildPingRecord(1)]);

  expect(listPingRequests(server)).toHaveLength(1);
});

test("pings upload in batches of at most 500", async () => {
  const { session, server, device } = await startSyncSession(ON_DUTY);
  device.setAirplaneMode(true);
  await saveRecords(
    session,
    Array.from({ length: 501 }, (_, index) => buildPingRecord(index)),
  );

  device.setAirplaneMode(false);
  await flushPendingWork();

  expect(listPingRequests(server).map(({ body }) => body.pings.length)).toEqual([500, 1]);
});

test("counts that do not total the batch leave it pending", async () => {
  const { session, server } = await startSyncSession(ON_DUTY);
  server.overrideRoute("POST /pings", { storedCount: 0, discardedCount: 0 });

  await saveRecords(session, [buildPingRecord()]);

  expect(getSyncStates(session)).toEqual(["pending"]);
});

test("pending pings do not count in the badge", async () => {
  const { session, device } = await startSyncSession(ON_DUTY);
  device.setAirplaneMode(true);

  await saveRecords(session, [buildPingRecord()]);

  expect(countUnsentRecords(session)).toBe(0);
});

test("Sync now retries refused pings", async () => {
  const { session, server } = await startSyncSession(ON_DUTY);
  server.failRequests("POST /pings", 422, { count: 1 });
  await saveRecords(session, [buildPingRecord()]);

  await session.sync.syncNow();

  expect(listPingRequests(server).map(({ status }) => status)).toEqual([422, 200]);
});
