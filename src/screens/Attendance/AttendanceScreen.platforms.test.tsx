import { fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/dates";
import type { FakeServerData } from "@dev/fake-server/state";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildSchedule,
  buildTimestamp,
  buildVisit,
  OUT,
  STORE,
  WORKER,
  ZONE,
} from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

function renderAttendance(device = createFakeDevice()) {
  return renderApp({ user: WORKER, path: "/attendance", device });
}

function createOnDutyDevice(data: Partial<FakeServerData> = {}) {
  return createFakeDevice(
    createTestServer({ attendanceEvents: [buildAttendanceEvent()], ...data }),
  );
}

describe("clocking in", () => {
  test("shows the zone, the position and its accuracy", async () => {
    await renderAttendance();

    expect(screen.getByTestId("map-polygon").props.vertices).toEqual(ZONE.polygon);
    expect(screen.getByLabelText("Your position")).toBeVisible();
    expect(screen.getByText("GPS accuracy 10 m")).toBeVisible();
  });

  test("stores the time and position, and Home shows On duty", async () => {
    const { server } = await renderAttendance();

    await pressButton("Clock in");

    expect(screen.getByText("On duty")).toBeVisible();
    expect(server.state.attendanceEvents).toMatchObject([
      {
        type: "clock_in",
        at: expect.stringMatching(/^2026-03-16T15:00/),
        lat: 19.44,
        accuracyM: 10,
        inZone: true,
      },
    ]);
  });

  test("survives a restart in airplane mode", async () => {
    const { device, restartApp } = await renderAttendance();
    device.setAirplaneMode(true);
    await pressButton("Clock in");

    await restartApp();

    expect(screen.getByText("On duty")).toBeVisible();
  });

  test("changes from On time to Late one second after the tolerance", async () => {
    jest.setSystemTime(new Date(buildTimestamp("09:10")));
    await renderAttendance();
    expect(screen.getByText("On time")).toBeVisible();

    await advanceTime(1_000);

    expect(screen.getByText("Late")).toBeVisible();
  });

  test("is allowed outside the zone, and flagged", async () => {
    const { device, server } = await renderAttendance();
    device.setFix(OUT);
    expect(screen.getByText("1.1 km outside your zone")).toBeVisible();

    await pressButton("Clock in");

    expect(server.state.attendanceEvents).toMatchObject([{ inZone: false }]);
  });

  test("flags a mocked position", async () => {
    const { device, server } = await renderAttendance();
    device.setFix({ mocked: true });

    await pressButton("Clock in");

    expect(server.state.attendanceEvents).toMatchObject([{ locationMocked: true }]);
  });

  test('is blocked at an accuracy of 250 m until "Retry GPS" finds a better fix', async () => {
    const device = createFakeDevice();
    device.phone.fix = { accuracyM: 250 };
    await renderAttendance(device);
    expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();

    device.phone.fix = { accuracyM: 100 };
    await pressButton("Retry GPS");

    expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
  });

  test('stays blocked after "Retry GPS" has failed', async () => {
    const device = createFakeDevice();
    device.phone.fix = { accuracyM: 250 };
    await renderAttendance(device);

    await pressButton("Retry GPS");
    await advanceTime(15_000);

    expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
  });

  test("a double tap saves once", async () => {
    const { server } = await renderAttendance();
    const button = screen.getByRole("button", { name: "Clock in" });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();

    expect(server.getRequests("POST /attendance")).toHaveLength(1);
  });

  test("a failed save is shown and can be repeated", async () => {
    const { device, server } = await renderAttendance();
    device.keyValueStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

    await pressButton("Clock in");
    expect(screen.getByText("Not saved")).toBeVisible();
    await pressButton("Clock in");

    expect(server.state.attendanceEvents).toHaveLength(1);
  });

  test("is refused after today's clock-out", async () => {
    const attendanceEvents = [buildAttendanceEvent(), buildAttendanceEvent({ type: "clock_out" })];

    await renderAttendance(createOnDutyDevice({ attendanceEvents }));

    expect(screen.getByText("You have already clocked in today")).toBeVisible();
  });

  test("is refused when a clock-in from another phone arrives meanwhile", async () => {
    const { server, session } = await renderAttendance();
    server.state.attendanceEvents.push(buildAttendanceEvent());
    void session!.sync.syncNow();
    await flushPendingWork();

    await pressButton("Clock in");

    expect(screen.getByText("You have already clocked in today")).toBeOnTheScreen();
    expect(server.getRequests("POST /attendance")).toEqual([]);
  });
});

describe("clocking out", () => {
  test("stores the position once confirmed", async () => {
    const { server } = await renderAttendance(createOnDutyDevice());

    await pressButton("Clock out");

    expect(server.state.attendanceEvents[1]).toMatchObject({ type: "clock_out", lat: 19.44 });
  });

  test("the confirmation counts the pending stops", async () => {
    const { device } = await renderAttendance(createOnDutyDevice({ schedules: [buildSchedule()] }));

    await pressButton("Clock out");

    expect(device.system.showConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({
        message: "1 stop is still pending. You cannot clock in again today.",
      }),
    );
  });

  test("saves nothing when the confirmation is cancelled", async () => {
    const { device, server } = await renderAttendance(createOnDutyDevice());
    device.phone.confirmationAnswer = false;

    await pressButton("Clock out");

    expect(server.getRequests("POST /attendance")).toEqual([]);
  });

  test("does not save a position that went stale during the confirmation", async () => {
    const { device, server } = await renderAttendance(createOnDutyDevice());
    device.system.showConfirmation.mockImplementationOnce(async () => {
      jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
      return true;
    });

    await pressButton("Clock out");

    expect(screen.getByText("Your position was out of date. Try again.")).toBeOnTheScreen();
    expect(server.getRequests("POST /attendance")).toEqual([]);
  });

  test("needs no position without location permission", async () => {
    const device = createOnDutyDevice();
    device.phone.permissions.foregroundLocation = "denied";
    const { server } = await renderAttendance(device);

    await pressButton("Clock out without position");

    expect(server.state.attendanceEvents[1]).toMatchObject({ type: "clock_out", lat: null });
  });

  test('needs no position only after "Retry GPS" has failed', async () => {
    const device = createOnDutyDevice();
    device.phone.fix = null;
    await renderAttendance(device);
    await advanceTime(15_000);
    expect(screen.getByRole("button", { name: "Clock out" })).toBeDisabled();

    await pressButton("Retry GPS");
    await advanceTime(15_000);

    expect(screen.getByRole("button", { name: "Clock out without position" })).toBeEnabled();
  });

  test("leads to an open visit first", async () => {
    await renderAttendance(createOnDutyDevice({ visits: [buildVisit()] }));
    expect(screen.queryByRole("button", { name: "Clock out" })).toBeNull();

    await pressButton("Go to the visit");

    expect(screen).toHavePathname(`/store/${STORE.id}/visit`);
  });
});
