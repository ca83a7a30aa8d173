import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildAttendanceEvent, buildTimestamp, IN, OUT, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { takeConsoleMessages } from "@test/setup/consoleMessages";
import { createTestServer } from "@test/testServer";

function createOnDutyDevice() {
  return createFakeDevice(createTestServer({ attendanceEvents: [buildAttendanceEvent()] }));
}

describe("duty", () => {
  test("offers Clock in while off duty", async () => {
    await renderApp({ user: WORKER });
    expect(screen.getByText("Off duty")).toBeVisible();

    await pressButton("Clock in");

    expect(screen).toHavePathname("/attendance");
  });

  test("counts the time since the clock-in", async () => {
    jest.setSystemTime(new Date(buildTimestamp("11:45")));
    await renderApp({ user: WORKER, device: createOnDutyDevice() });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("since 09:00")).toBeVisible();
    expect(screen.getByText("2 h 46 min")).toBeVisible();
  });

  test("shows the hours, and no Clock in, once the day is finished", async () => {
    jest.setSystemTime(new Date(buildTimestamp("19:00")));
    const attendanceEvents = [
      buildAttendanceEvent(),
      buildAttendanceEvent({ type: "clock_out", at: buildTimestamp("18:30") }),
    ];

    await renderApp({ user: WORKER, server: createTestServer({ attendanceEvents }) });

    expect(screen.getByText("9 h 30 min")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Clock in" })).toBeNull();
  });

  test('offline on Tuesday, offers Clock in and shows Monday\'s open shift as "auto"', async () => {
    const { device, restartApp } = await renderApp({ user: WORKER, device: createOnDutyDevice() });
    device.setAirplaneMode(true);
    jest.setSystemTime(new Date(buildTimestamp("08:55", "2026-03-17")));

    await restartApp();

    expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
    expect(screen.getByText("Monday, 16 March")).toBeVisible();
    expect(screen.getByText("14 h 59 min")).toBeVisible();
    expect(screen.getByText("auto")).toBeVisible();
  });
});

describe("the first download", () => {
  test("does not claim Off duty while it is in progress", async () => {
    const device = createOnDutyDevice();
    device.server.suspendRequests("GET /attendance");

    await renderApp({ user: WORKER, device });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    expect(screen.queryByText("Off duty")).toBeNull();
  });

  test("its failure does not prevent a clock-in", async () => {
    const server = createTestServer();
    server.failRequests("GET /stores", 503);

    await renderApp({ user: WORKER, server });

    expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
  });
});

describe("the geofence banner", () => {
  test("gives the distance to the zone", async () => {
    const { device } = await renderApp({ user: WORKER, device: createOnDutyDevice() });

    device.setFix(OUT);

    expect(screen.getByText("Centro is 1.1 km away.")).toBeVisible();
  });

  test("disappears back inside the zone", async () => {
    const { device } = await renderApp({ user: WORKER, device: createOnDutyDevice() });
    device.setFix(OUT);

    device.setFix(IN);

    expect(screen.queryByText("You are outside your zone")).toBeNull();
  });

  test("disappears once the position is more than 5 minutes old", async () => {
    const { device } = await renderApp({ user: WORKER, device: createOnDutyDevice() });
    device.setFix(OUT);

    await advanceTime(6 * MINUTE_MS);

    expect(screen.queryByText("You are outside your zone")).toBeNull();
  });

  test("disappears after a step of 10 m across the edge", async () => {
    const { device } = await renderApp({ user: WORKER, device: createOnDutyDevice() });
    device.setFix({ lat: 19.45005 });

    await advanceTime(MINUTE_MS);
    device.setFix({ lat: 19.44996 });

    expect(screen.queryByText("You are outside your zone")).toBeNull();
  });
});

describe("location warnings", () => {
  test("a denied permission disables Clock in and links to the phone's settings", async () => {
    const device = createFakeDevice();
    device.phone.permissions.foregroundLocation = "denied";
    await renderApp({ user: WORKER, device });

    await pressButton("Open settings");

    expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
    expect(device.system.openSettings).toHaveBeenCalled();
  });

  test("explains an approximate location", async () => {
    const device = createFakeDevice();
    device.phone.preciseLocation = false;

    await renderApp({ user: WORKER, device });

    expect(screen.getByText("Turn on precise location")).toBeVisible();
  });

  test("links to the phone's location switch when it is off", async () => {
    const device = createFakeDevice();
    device.phone.locationServicesEnabled = false;
    await renderApp({ user: WORKER, device });

    await pressButton("Open settings");

    expect(device.system.openLocationSettings).toHaveBeenCalled();
  });

  test("notices location being switched on while the app stays in the foreground", async () => {
    const device = createFakeDevice();
    device.phone.locationServicesEnabled = false;
    await renderApp({ user: WORKER, device });
    expect(screen.getByText("Location is switched off")).toBeVisible();

    device.phone.locationServicesEnabled = true;
    await advanceTime(3_000);

    expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
  });

  test("says that tracking is limited without background permission", async () => {
    const device = createOnDutyDevice();
    device.phone.permissions.backgroundLocation = "denied";

    await renderApp({ user: WORKER, device });

    expect(screen.getByText("Tracking is limited")).toBeVisible();
  });

  test("says that tracking has stopped when location is switched off on duty", async () => {
    const { device } = await renderApp({ user: WORKER, device: createOnDutyDevice() });

    device.phone.locationServicesEnabled = false;
    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Tracking has stopped")).toBeVisible();
  });

  test("Retry restarts tracking that the system refused to start", async () => {
    const { device } = await renderApp({ user: WORKER, device: createOnDutyDevice() });
    device.location.startBackgroundUpdates.mockRejectedValue(new Error("Service not allowed"));
    device.setForeground(true);
    await flushPendingWork();
    takeConsoleMessages();
    device.location.startBackgroundUpdates.mockResolvedValue();

    await pressButton("Retry");

    expect(await screen.findByText("Your location is shared until you clock out")).toBeVisible();
  });
});
