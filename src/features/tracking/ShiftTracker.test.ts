import type { PingBatch } from "@/api/generated";
import { saveAttendanceEvent } from "@/features/attendance/attendanceRecords";
import { MINUTE_MS } from "@/lib/dates";
import type { FakeServer } from "@dev/fake-server/FakeServer";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildAttendanceEvent, buildFix, buildTimestamp, OUT, WORKER } from "@test/factories";
import { createFakeDevice, type FakeDevice } from "@test/fakeDevice";
import { takeConsoleMessages } from "@test/setup/consoleMessages";
import { restartSession, signInUser, startSession } from "@test/startSession";
import { createTestServer } from "@test/testServer";

function startShift(permissions: Partial<FakeDevice["phone"]["permissions"]> = {}) {
  const device = createFakeDevice(createTestServer({ attendanceEvents: [buildAttendanceEvent()] }));
  Object.assign(device.phone.permissions, permissions);
  return startSession({ device });
}

async function reopenApp(device: FakeDevice) {
  device.setForeground(false);
  await flushPendingWork();
  device.setForeground(true);
  await flushPendingWork();
}

function listReportedModes(server: FakeServer) {
  return server.getRequests("POST /pings").map(({ body }) => (body as PingBatch).trackingMode);
}

describe("starting", () => {
  test("tracks nothing off duty", async () => {
    const { device, server } = await startSession();

    expect(device.phone.backgroundUpdatesRunning).toBe(false);
    expect(device.countFixWatchers()).toBe(0);
    expect(listReportedModes(server)).toEqual([]);
  });

  test("starts at a clock-in in airplane mode", async () => {
    const { device, session } = await startSession();
    device.setAirplaneMode(true);

    const fix = { ...buildFix(), accuracyM: 10 };
    await saveAttendanceEvent(session, { type: "clock_in", fix, selfieUrl: null });
    await flushPendingWork();

    expect(device.phone.backgroundUpdatesRunning).toBe(true);
  });

  test("resumes after a restart", async () => {
    const { device } = await startShift();
    device.phone.backgroundUpdatesRunning = false;

    await restartSession(device);

    expect(device.phone.backgroundUpdatesRunning).toBe(true);
  });

  test("restarts the updates whenever the app enters the foreground", async () => {
    const { device } = await startShift();
    device.phone.backgroundUpdatesRunning = false;

    await reopenApp(device);

    expect(device.phone.backgroundUpdatesRunning).toBe(true);
  });
});

describe("stopping", () => {
  test("stops at clock-out", async () => {
    const { device, session } = await startShift();

    await saveAttendanceEvent(session, { type: "clock_out", fix: null, selfieUrl: null });
    await flushPendingWork();

    expect(device.phone.backgroundUpdatesRunning).toBe(false);
  });

  test("stops at 23:59 in airplane mode", async () => {
    jest.setSystemTime(new Date(buildTimestamp("23:57")));
    const { device } = await startShift();
    device.setAirplaneMode(true);

    await advanceTime(2 * MINUTE_MS - 1);
    expect(device.phone.backgroundUpdatesRunning).toBe(true);
    await advanceTime(1);
    expect(device.phone.backgroundUpdatesRunning).toBe(false);
  });

  test("stops when the server has ended the session", async () => {
    const { device, server, session } = await startShift();
    server.revokeSessions();

    await session.tracker.recordFixes("background", [buildFix()]);
    await flushPendingWork();

    expect(device.phone.backgroundUpdatesRunning).toBe(false);
  });

  test("stops at sign-out and leaves no position on the phone", async () => {
    const { device, services, session } = await startShift();
    await session.tracker.recordFixes("background", [buildFix()]);
    await flushPendingWork();

    await services.sessionManager.signOut();

    expect(device.phone.backgroundUpdatesRunning).toBe(false);
    expect([...device.phone.keyValues.values()].join()).not.toContain("19.44");
  });
});

describe("without background permission", () => {
  test("pings from a watch while the app is open", async () => {
    const { device, server } = await startShift({ backgroundLocation: "denied" });

    await advanceTime(MINUTE_MS);
    device.setFix(OUT);
    await flushPendingWork();

    expect(server.state.pings.map((ping) => ping.lat)).toEqual([19.44, 19.46]);
  });

  test("receives no fixes in the background", async () => {
    const { device } = await startShift({ backgroundLocation: "denied" });

    device.setForeground(false);
    await flushPendingWork();

    expect(device.countFixWatchers()).toBe(0);
    expect(device.phone.backgroundUpdatesRunning).toBe(false);
  });

  test("ends the background task once the permission is revoked", async () => {
    const { device, server } = await startShift();

    device.phone.permissions.backgroundLocation = "denied";
    await reopenApp(device);

    expect(device.phone.backgroundUpdatesRunning).toBe(false);
    expect(listReportedModes(server).at(-1)).toBe("foreground");
  });
});

describe("reporting the mode", () => {
  test("reports an unchanged mode once, also across a restart", async () => {
    const { device, server } = await startShift();

    await reopenApp(device);
    await restartSession(device);

    expect(listReportedModes(server)).toEqual(["background"]);
  });

  test("reports location being switched off and on", async () => {
    const { device, server } = await startShift();

    device.phone.locationServicesEnabled = false;
    await advanceTime(MINUTE_MS);
    device.phone.locationServicesEnabled = true;
    await advanceTime(MINUTE_MS);

    expect(listReportedModes(server)).toEqual(["background", "stopped", "background"]);
  });

  test("reports a failed start, and recovers within a minute", async () => {
    const { device, server } = await startShift();
    device.location.startBackgroundUpdates.mockRejectedValueOnce(new Error("Service not allowed"));

    await reopenApp(device);
    await advanceTime(MINUTE_MS);

    expect(listReportedModes(server)).toEqual(["background", "stopped", "background"]);
    expect(takeConsoleMessages()).toEqual([expect.stringContaining("Service not allowed")]);
  });

  test("a failed start stays reported when the app leaves the foreground", async () => {
    const { device, server } = await startShift();
    device.location.startBackgroundUpdates.mockRejectedValue(new Error("Service not allowed"));
    await reopenApp(device);
    takeConsoleMessages();

    device.setForeground(false);
    await flushPendingWork();

    expect(listReportedModes(server)).toEqual(["background", "stopped"]);
  });

  test("reports signing out and in again during a shift", async () => {
    const { server, services } = await startShift();

    await services.sessionManager.signOut();
    await signInUser(services, WORKER);

    expect(listReportedModes(server)).toEqual(["background", "stopped", "background"]);
  });
});
