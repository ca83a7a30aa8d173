import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildAttendanceRecord,
  buildCaptureDeletionRecord,
  buildCaptureRecord,
  buildCheckInRecord,
  buildCheckOutRecord,
  buildSkipRecord,
  buildUser,
  WORKER,
} from "@test/factories";
import { restartSession, signInUser } from "@test/startSession";
import {
  countUnsentRecords,
  getSyncStates,
  saveRecords,
  startSyncSession,
} from "@test/syncSession";

test("a record that storage rejects is reported and never sent", async () => {
  const { session, device, server } = await startSyncSession();
  device.keyValueStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await expect(session.sync.saveRecord(buildAttendanceRecord())).rejects.toThrow("Disk full");
  await flushPendingWork();

  expect(server.state.attendanceEvents).toEqual([]);
});

test("a record saved offline survives a restart and uploads on reconnection", async () => {
  const { session, device, server } = await startSyncSession();
  device.setAirplaneMode(true);
  await saveRecords(session, [buildAttendanceRecord()]);

  const restarted = await restartSession(device);
  restarted.device.setAirplaneMode(false);
  await flushPendingWork();

  expect(server.state.attendanceEvents).toHaveLength(1);
});

test("a 200 that does not echo the id leaves the record pending", async () => {
  const { session, server } = await startSyncSession();
  server.overrideRoute("POST /attendance", { status: "Welcome to our Wi-Fi" });

  await saveRecords(session, [buildAttendanceRecord()]);

  expect(getSyncStates(session)[0]).toBe("pending");
});

test("retries follow after 30 s, 2 min, and then every 10 min", async () => {
  const { session, server } = await startSyncSession();
  server.failRequests("POST /attendance", 503);

  await saveRecords(session, [buildAttendanceRecord()]);
  await advanceTime(25 * MINUTE_MS);

  const attemptTimes = server
    .getRequests("POST /attendance")
    .map((request) => request.headers["x-device-time"].slice(11, 19));
  expect(attemptTimes).toEqual(["15:00:00", "15:00:30", "15:02:30", "15:12:30", "15:22:30"]);
});

test("a call times out after 15 s and its record stays pending", async () => {
  const { session, server } = await startSyncSession();
  server.suspendRequests("POST /attendance");

  await saveRecords(session, [buildAttendanceRecord()]);
  await advanceTime(15 * SECOND_MS);

  expect(session.sync.uploaders.records.state.getState().backoff.failureCount).toBe(1);
  expect(getSyncStates(session)[0]).toBe("pending");
});

test("Sync now ignores the backoff", async () => {
  const { session, server } = await startSyncSession();
  server.failRequests("POST /attendance", 503, { count: 1 });
  await saveRecords(session, [buildAttendanceRecord()]);

  await session.sync.syncNow();

  expect(server.state.attendanceEvents).toHaveLength(1);
});

test("setting the clock back does not prolong the backoff", async () => {
  const { session, server } = await startSyncSession();
  server.failRequests("POST /attendance", 503, { count: 1 });
  await saveRecords(session, [buildAttendanceRecord()]);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await session.sync.uploadPending();

  expect(server.state.attendanceEvents).toHaveLength(1);
});

test("of independent records, a 422 fails only its own and a 429 is retried", async () => {
  const { session, server } = await startSyncSession();
  server.failRequests("POST /attendance", 422);
  server.failRequests("POST /route/skips", 429, { count: 1 });

  await saveRecords(session, [buildAttendanceRecord(), buildSkipRecord(), buildCheckInRecord()]);
  await advanceTime(30 * SECOND_MS);

  expect(getSyncStates(session)).toEqual(["failed", "synced", "synced"]);
});

describe("a failed capture", () => {
  async function saveVisitWithFailedCapture() {
    const { session, server } = await startSyncSession();
    server.failRequests("POST /captures", 422, { count: 1 });
    const checkIn = buildCheckInRecord();
    await saveRecords(session, [
      checkIn,
      buildCaptureRecord(checkIn),
      buildCheckOutRecord(checkIn),
    ]);
    return session;
  }

  test("holds back only the later records of its visit", async () => {
    const session = await saveVisitWithFailedCapture();

    await saveRecords(session, [buildCheckInRecord()]);

    expect(getSyncStates(session)).toEqual(["synced", "failed", "pending", "synced"]);
  });

  test("releases its visit when a retry succeeds", async () => {
    const session = await saveVisitWithFailedCapture();

    await session.sync.retryEntries([session.storage.queue.entries[1]]);

    expect(getSyncStates(session)).toEqual(["synced", "synced", "synced"]);
  });
});

test("a dismissed second clock-in leaves the badge but stays on the phone", async () => {
  const { session, device } = await startSyncSession({
    attendanceEvents: [buildAttendanceEvent()],
  });
  await saveRecords(session, [buildAttendanceRecord()]);

  await session.sync.dismissEntry(session.storage.queue.entries[0]);

  const restarted = await restartSession(device);
  expect(countUnsentRecords(restarted.session)).toBe(0);
  expect(getSyncStates(restarted.session)).toEqual(["dismissed"]);
});

test("the deletion of a dismissed capture does not fail", async () => {
  const { session, server } = await startSyncSession();
  const checkIn = buildCheckInRecord();
  const capture = buildCaptureRecord(checkIn);
  server.failRequests("POST /captures", 409, { code: "visit_closed" });
  await saveRecords(session, [checkIn, capture, buildCaptureDeletionRecord(capture)]);

  await session.sync.dismissEntry(session.storage.queue.entries[1]);
  await flushPendingWork();

  expect(getSyncStates(session)).toEqual(["synced", "dismissed", "synced"]);
});

test("a worker's pending records are sent after a change of role", async () => {
  const { session, server, device } = await startSyncSession();
  device.setAirplaneMode(true);
  await saveRecords(session, [buildCheckInRecord()]);
  server.state.users.find(({ id }) => id === WORKER.id).role = "supervisor";

  device.setAirplaneMode(false);
  await flushPendingWork();

  expect(server.state.visits).toHaveLength(1);
});

describe("records queued before a sign-out", () => {
  const OTHER_WORKER = buildUser({ email: "diego@example.com" });

  async function queueRecordsAndSignOut() {
    const context = await startSyncSession({ users: [WORKER, OTHER_WORKER] });
    context.device.setAirplaneMode(true);
    await saveRecords(
      context.session,
      [1, 2, 3].map(() => buildCheckInRecord()),
    );
    await context.services.sessionManager.signOut();
    context.device.setAirplaneMode(false);
    return context;
  }

  test("are neither sent nor shown for another user", async () => {
    const { services, server } = await queueRecordsAndSignOut();

    const otherSession = await signInUser(services, OTHER_WORKER);
    await advanceTime(HOUR_MS);

    expect(server.state.visits).toEqual([]);
    expect(getSyncStates(otherSession)).toEqual([]);
  });

  test("are all sent when their user returns", async () => {
    const { services, server } = await queueRecordsAndSignOut();
    await signInUser(services, OTHER_WORKER);

    await signInUser(services, WORKER);

    expect(server.state.visits.map((visit) => visit.userId)).toEqual(Array(3).fill(WORKER.id));
  });
});
