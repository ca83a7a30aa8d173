import { act, screen } from "@testing-library/react-native";

import { moveNorth } from "@dev/preview/panel/positionPresets";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildForm,
  buildStore,
  buildTimestamp,
  buildVisit,
  IN,
  STORE,
} from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import {
  doublePressButton,
  failStorageWrites,
  openVisitScreen,
  renderVisitScreen,
} from "@test/renderVisit";

const OTHER_STORE = buildStore({ name: "Mercado Juárez" });

function renderFarCheckIn() {
  return renderVisitScreen({}, (device) => device.setFix(moveNorth(STORE, 400)));
}

test("a check-in states the store version and required forms that the phone held", async () => {
  const requiredForm = buildForm({ required: true });
  const forms = [requiredForm, buildForm(), buildForm({ required: true, active: false })];
  const { server } = await renderVisitScreen({ forms, stores: [{ ...STORE, version: 3 }] });

  await pressButton("Check in");

  expect(server.getRequests("POST /visits")).toMatchObject([
    { body: { storeVersion: 3, requiredFormIds: [requiredForm.id], farReason: null } },
  ]);
  expect(screen.getByRole("button", { name: "Check out" })).toBeOnTheScreen();
});

test("a double tap checks in once", async () => {
  const { server } = await renderVisitScreen();

  await doublePressButton("Check in");

  expect(server.state.visits).toHaveLength(1);
});

test.each([
  ["", "Choose or write a reason."],
  ["  gate   ", "Write at least 5 characters."],
])("a far check-in with the reason %j is refused", async (reason, message) => {
  const { server } = await renderFarCheckIn();

  await fillFields({ Reason: reason });
  await pressButton("Check in");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.state.visits).toEqual([]);
});

test("a quick reason is enough for a far check-in", async () => {
  const { server } = await renderFarCheckIn();
  expect(screen.getByText("You are 400 m from this store")).toBeOnTheScreen();

  await pressButton("Weak GPS indoors");
  await pressButton("Check in");

  expect(server.state.visits).toMatchObject([{ distanceM: 400, farReason: "Weak GPS indoors" }]);
});

test("after walking to the store, a refused reason is neither needed nor sent", async () => {
  const { server, device } = await renderFarCheckIn();
  await fillFields({ Reason: "gate" });
  await pressButton("Check in");

  act(() => device.setFix(IN));
  await flushPendingWork();
  await pressButton("Check in");

  expect(server.state.visits).toMatchObject([{ far: false, farReason: null }]);
});

test("a failed save is shown and keeps the reason", async () => {
  const { device } = await renderFarCheckIn();
  await fillFields({ Reason: "Loading bay" });
  failStorageWrites(device);

  await pressButton("Check in");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Loading bay");
});

test("without location permission, check-in is disabled and settings are offered", async () => {
  await renderVisitScreen({}, ({ phone }) => (phone.permissions.foregroundLocation = "denied"));

  expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("without a GPS signal, check-in is disabled and Retry GPS is offered", async () => {
  await renderVisitScreen({}, (device) => device.setFix(null));

  await advanceTime(15_000);

  expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Retry GPS" })).toBeOnTheScreen();
});

test("a weak GPS signal is mentioned but does not block check-in", async () => {
  await renderVisitScreen({}, (device) => device.setFix({ ...IN, accuracyM: 250 }));

  expect(screen.getByText(/The GPS signal is weak/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check in" })).toBeEnabled();
});

test("a check-in stores the accuracy of its position", async () => {
  const { server } = await renderVisitScreen({}, (device) =>
    device.setFix({ ...IN, accuracyM: 250 }),
  );

  await pressButton("Check in");

  expect(server.state.visits).toMatchObject([{ checkInAccuracyM: 250 }]);
});

test("a position that went stale while the phone slept is not saved", async () => {
  const { server, device } = await renderVisitScreen();
  act(() => device.setFix(null));
  jest.setSystemTime(new Date(buildTimestamp("09:30")));

  await pressButton("Check in");

  expect(server.state.visits).toEqual([]);
});

test("check-in works without a map", async () => {
  const { server } = await renderVisitScreen({}, (device) => (device.map.available = false));

  await pressButton("Check in");

  expect(server.state.visits).toHaveLength(1);
});

test("off duty, a reminder leads to the clock-in", async () => {
  await renderVisitScreen();

  await pressButton("Clock in");

  expect(screen).toHavePathname("/attendance");
});

test("on duty there is no reminder", async () => {
  await renderVisitScreen({ attendanceEvents: [buildAttendanceEvent()] });

  expect(screen.queryByText("You have not clocked in yet")).toBeNull();
});

test("an open visit to another store must be finished first", async () => {
  const visits = [buildVisit({ storeId: OTHER_STORE.id })];
  await renderVisitScreen({ stores: [STORE, OTHER_STORE], visits });
  expect(screen.queryByRole("button", { name: "Check in" })).toBeNull();

  await pressButton("Go to the visit");

  expect(screen.getByRole("heading", { name: "Mercado Juárez" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check out" })).toBeOnTheScreen();
});

test("a visit left open yesterday does not block today's check-in", async () => {
  const { server, device, restartApp } = await renderVisitScreen();
  act(() => device.setAirplaneMode(true));
  await pressButton("Check in");
  jest.setSystemTime(new Date(buildTimestamp("09:00", "2026-03-17")));
  const restartedApp = await restartApp();

  await openVisitScreen();
  await pressButton("Check in");
  act(() => restartedApp.device.setAirplaneMode(false));
  await flushPendingWork();

  expect(server.state.visits.map((visit) => visit.date)).toEqual(["2026-03-16", "2026-03-17"]);
});

test("Directions opens the maps app at the store", async () => {
  const { device } = await renderFarCheckIn();

  await pressButton("Directions");

  expect(device.system.openDirections).toHaveBeenCalledWith({ lat: 19.44, lng: -99.14 });
});

test("Could not visit needs a reason", async () => {
  const { server } = await renderVisitScreen();

  await pressButton("Could not visit");
  await pressButton("Mark as not visited");

  expect(screen.getByText("Choose or write a reason.")).toBeOnTheScreen();
  expect(server.getRequests("POST /route/skips")).toEqual([]);
});

test("Could not visit skips the stop once and closes the screen", async () => {
  const { server } = await renderVisitScreen();

  await pressButton("Could not visit");
  await pressButton("Store closed");
  await doublePressButton("Mark as not visited");

  expect(server.getRequests("POST /route/skips")).toMatchObject([
    { body: { date: "2026-03-16", storeId: STORE.id, reason: "Store closed" } },
  ]);
  expect(screen).toHavePathname("/home");
});

test.each([
  [{ status: "completed", checkOutAt: buildTimestamp("09:25") }, "Visited today, 09:00–09:25"],
  [{ status: "cancelled", cancelReason: "Closed" }, "You could not visit earlier today"],
])("after the visit %j, the store says so and can be visited again", async (visit, title) => {
  const { server } = await renderVisitScreen({ visits: [buildVisit(visit)] });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressButton("Check in");

  expect(server.state.visits).toHaveLength(2);
});

test("a store off the route is an unplanned visit, with no stop to skip", async () => {
  await renderVisitScreen({ schedules: [] });

  expect(screen.getByText("Unplanned visit · Av. Hidalgo 12")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Could not visit" })).toBeNull();
});

test("check-in waits for the first download of the forms", async () => {
  await renderVisitScreen({}, (device) => device.server.failRequests("GET /forms", 503));

  expect(screen.getByText("This could not be loaded")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check in" })).toBeNull();
});

test("a store that the phone does not have is explained", async () => {
  await renderVisitScreen();

  await openVisitScreen(OTHER_STORE.id);

  expect(screen.getByText("This store is not on this phone")).toBeOnTheScreen();
});
