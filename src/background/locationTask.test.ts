import { getLocalTime, MINUTE_MS } from "@/lib/dates";
import { flushPendingWork } from "@test/advanceTime";
import { buildAttendanceEvent, buildFix, buildTimestamp, TIME_ZONE } from "@test/factories";
import { createFakeDevice, type FakeDevice } from "@test/fakeDevice";
import { createTestServices, startSession } from "@test/startSession";
import { createTestServer } from "@test/testServer";

import { defineLocationTask } from "./locationTask";

async function startShift() {
  const server = createTestServer({ attendanceEvents: [buildAttendanceEvent()] });
  return (await startSession({ server })).device;
}

/** Kills the app, and starts a process that only defines the task. */
function startHeadlessProcess(previousDevice: FakeDevice) {
  previousDevice.phone.inForeground = false;
  const { device, services } = createTestServices({ device: previousDevice.restart() });
  jest.spyOn(device.location, "defineBackgroundTask");
  defineLocationTask(services);
  return device;
}

function getTaskHandler(device: FakeDevice) {
  return jest.mocked(device.location.defineBackgroundTask).mock.calls[0][0];
}

function deliverFixAt(device: FakeDevice, time: string, date?: string) {
  jest.setSystemTime(new Date(buildTimestamp(time, date)));
  return device.deliverBackgroundFixes([{}]);
}

function listPingTimes({ server }: FakeDevice) {
  return server.state.pings.map((ping) => getLocalTime(ping.at, TIME_ZONE));
}

test("uploads a ping before the run ends, with no screen mounted", async () => {
  const device = startHeadlessProcess(await startShift());

  await deliverFixAt(device, "10:00");

  expect(listPingTimes(device)).toEqual(["10:00"]);
});

test("keeps the interval when every fix starts a new process", async () => {
  let device = await startShift();

  for (const time of ["10:00", "10:03", "10:05"]) {
    device = startHeadlessProcess(device);
    await deliverFixAt(device, time);
  }

  expect(listPingTimes(device)).toEqual(["10:00", "10:05"]);
});

test("pings recorded offline survive the end of the process", async () => {
  const offlineDevice = startHeadlessProcess(await startShift());
  offlineDevice.phone.airplaneMode = true;
  await deliverFixAt(offlineDevice, "10:00");

  const device = startHeadlessProcess(offlineDevice);
  device.phone.airplaneMode = false;
  await deliverFixAt(device, "10:01");

  expect(listPingTimes(device)).toEqual(["10:00"]);
});

test("a later run repeats a failed upload, although no timer has fired", async () => {
  const device = startHeadlessProcess(await startShift());
  device.server.failRequests("POST /pings", 503);
  await deliverFixAt(device, "10:00");

  device.server.clearRules();
  await deliverFixAt(device, "10:04");

  expect(listPingTimes(device)).toEqual(["10:00"]);
});

test("overlapping runs record one ping", async () => {
  const device = startHeadlessProcess(await startShift());
  const runTask = getTaskHandler(device);

  await Promise.all([
    runTask([buildFix()]),
    runTask([buildFix({ timestampMs: Date.now() + MINUTE_MS })]),
  ]);

  expect(listPingTimes(device)).toEqual(["09:00"]);
});

test("a run ends after 10 s when the server does not answer", async () => {
  const device = startHeadlessProcess(await startShift());
  device.server.suspendRequests("POST /pings");
  const onRunEnd = jest.fn();

  void getTaskHandler(device)([buildFix()]).then(onRunEnd);
  await flushPendingWork();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onRunEnd).toHaveBeenCalled();
});

test("stops itself once the shift's day has ended", async () => {
  const device = startHeadlessProcess(await startShift());
  await deliverFixAt(device, "23:50");

  await deliverFixAt(device, "00:10", "2026-03-17");

  expect(device.phone.backgroundUpdatesRunning).toBe(false);
});

test("stops itself in a process that starts offline on the next day", async () => {
  const device = startHeadlessProcess(await startShift());
  device.phone.airplaneMode = true;

  await deliverFixAt(device, "07:00", "2026-03-17");

  expect(device.phone.backgroundUpdatesRunning).toBe(false);
});

test("stops itself when nobody is signed in", async () => {
  const device = startHeadlessProcess(createFakeDevice());
  device.phone.backgroundUpdatesRunning = true;

  await deliverFixAt(device, "10:00");

  expect(device.phone.backgroundUpdatesRunning).toBe(false);
});
