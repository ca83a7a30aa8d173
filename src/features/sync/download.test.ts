import { MINUTE_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildAttendanceRecord,
  buildCaptureRecord,
  buildCheckInRecord,
  buildMedia,
  buildProduct,
  buildSchedule,
  buildStore,
  buildVisit,
  SUPERVISOR,
} from "@test/factories";
import { restartSession, startSession } from "@test/startSession";
import { getSyncStates, getWorkerRecords, saveRecords, startSyncSession } from "@test/syncSession";

function getCache(session) {
  return session.storage.cache.state.getState();
}

function buildStores(storeCount) {
  return Array.from({ length: storeCount }, (_, index) =>
    buildStore({ name: `Store ${String(index).padStart(5, "0")}` }),
  );
}

test("a cold start in airplane mode has seven days of routes", async () => {
  const { device } = await startSyncSession({
    schedules: [buildSchedule({ weekdays: [1, 2, 3, 4, 5, 6, 7] })],
  });
  device.setAirplaneMode(true);

  const { session } = await restartSession(device);

  expect(getCache(session).snapshot.routeStops).toHaveLength(7);
});

test("a new phone restores today's state from the server", async () => {
  const { session } = await startSyncSession({
    attendanceEvents: [buildAttendanceEvent()],
    visits: [buildVisit()],
  });

  expect(getWorkerRecords(session)).toMatchObject({
    attendanceEvents: [{ type: "clock_in" }],
    visits: [{ status: "in_progress" }],
  });
});

test("a synced record leaves the queue once a download contains it", async () => {
  const { session } = await startSyncSession();
  await saveRecords(session, [buildAttendanceRecord()]);

  await session.sync.syncNow();

  expect(getSyncStates(session)).toEqual([]);
  expect(getWorkerRecords(session).attendanceEvents).toHaveLength(1);
});

test("a record acknowledged during a download is not dropped by that download", async () => {
  const { session, server } = await startSyncSession();
  const resumeDownload = server.suspendRequests("GET /responses");
  void session.sync.syncNow();
  await flushPendingWork();
  await saveRecords(session, [buildAttendanceRecord()]);

  resumeDownload();
  await flushPendingWork();

  expect(getWorkerRecords(session).attendanceEvents).toHaveLength(1);
});

test("an unchanged catalogue keeps its identity", async () => {
  const { session } = await startSyncSession();
  const { stores } = getCache(session);

  await session.sync.syncNow();

  expect(getCache(session).stores).toBe(stores);
});

test("a changed page is combined with the unchanged ones", async () => {
  const { session, server } = await startSyncSession({ stores: buildStores(1001) });
  server.state.stores[1000].name = "Zeta";

  await advanceTime(15 * MINUTE_MS);

  const { items } = getCache(session).stores;
  expect([items.length, items[0].name, items[1000].name]).toEqual([1001, "Store 00000", "Zeta"]);
});

test("20,000 stores and a 3 MB queue are readable after a restart", async () => {
  const { session, device } = await startSyncSession({ stores: buildStores(20_000) });
  device.setAirplaneMode(true);
  const values = { notes: "x".repeat(100_000) };
  await saveRecords(
    session,
    Array.from({ length: 30 }, () => buildCaptureRecord(buildCheckInRecord(), { values })),
  );

  const restarted = await restartSession(device);

  expect(getCache(restarted.session).stores.items).toHaveLength(20_000);
  expect(restarted.session.storage.queue.entries).toHaveLength(30);
});

test("a product image that cannot be downloaded does not prevent the next", async () => {
  const media = buildMedia();
  const products = [
    buildProduct({ name: "A", imageUrl: buildMedia().url }),
    buildProduct({ name: "B", imageUrl: media.url }),
  ];

  const { session, device } = await startSyncSession({ products, media: [media] });

  expect(await device.files.listFileNames(session.storage.cache.imageDirectoryPath)).toEqual([
    `${media.id}.jpg`,
  ]);
});

test("signing out deletes the cached files", async () => {
  const { services, device } = await startSyncSession();

  await services.sessionManager.signOut();

  expect(device.phone.files.size).toBe(0);
});

test("a supervisor's phone downloads no catalogue", async () => {
  const { server } = await startSession({ user: SUPERVISOR });

  expect(server.getRequests("GET /stores")).toEqual([]);
});
