import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import type { Visit } from "@/api/generated";
import { flushPendingWork } from "@test/advanceTime";
import {
  buildSchedule,
  buildStore,
  buildTimestamp,
  buildVisit,
  TODAY,
  WORKER,
} from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const STORES = [
  buildStore({ name: "Store A", lat: 19.46 }),
  buildStore({ name: "Store B", lat: 19.45 }),
  buildStore({ name: "Store C", lat: 19.48 }),
];

function createRouteDevice(visits: Visit[] = []) {
  const schedules = [buildSchedule({ storeIds: STORES.map((store) => store.id) })];
  return createFakeDevice(createTestServer({ stores: STORES, schedules, visits }));
}

function renderRoute(device = createRouteDevice()) {
  return renderApp({ user: WORKER, path: "/route", device });
}

function getStopRow(name: RegExp) {
  return screen.getByRole("button", { name });
}

function showMap() {
  return userEvent.press(screen.getByRole("tab", { name: "Map" }));
}

test("chains the estimates from the worker's position, and labels them as such", async () => {
  await renderRoute();

  expect(getStopRow(/Store A/)).toHaveTextContent(/2.2 km · 7 min/);
  expect(getStopRow(/Store C/)).toHaveTextContent(/6.7 km · 21 min/);
  expect(screen.getByText(/estimates from your position/)).toBeVisible();
});

test("without a position, estimates start at the next stop", async () => {
  const device = createRouteDevice();
  device.phone.permissions.foregroundLocation = "denied";

  await renderRoute(device);

  expect(getStopRow(/Store A/)).not.toHaveTextContent(/min/);
  expect(getStopRow(/Store B/)).toHaveTextContent(/1.1 km · 4 min/);
});

test("a visited stop shows the times of its visit", async () => {
  const visit = buildVisit({
    storeId: STORES[0].id,
    status: "completed",
    checkOutAt: buildTimestamp("09:38"),
  });

  await renderRoute(createRouteDevice([visit]));

  expect(getStopRow(/Store A/)).toHaveTextContent(/Visited09:00–09:38/);
});

test("a skip saved offline shows with its reason", async () => {
  const { device, session } = await renderRoute();
  device.setAirplaneMode(true);

  const payload = { id: "skip", date: TODAY, storeId: STORES[1].id, reason: "Store closed" };
  void session!.sync.saveRecord({ kind: "skip", payload });
  await flushPendingWork();

  expect(getStopRow(/Store B/)).toHaveTextContent(/Store closedSkipped/);
});

test("a stop opens its visit", async () => {
  await renderRoute();

  await userEvent.press(getStopRow(/Store B/));

  expect(screen).toHavePathname(`/store/${STORES[1].id}/visit`);
});

test("pulling down loads a changed schedule", async () => {
  const { server } = await renderRoute();
  server.state.schedules[0].storeIds = [STORES[2].id];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await flushPendingWork();

  expect(screen.getByText("0 of 1 visited")).toBeVisible();
});

test("the map draws the route line through the stops in order", async () => {
  await renderRoute();

  await showMap();

  expect(screen.getAllByTestId("map-polyline")[0].props.positions).toMatchObject([
    { lat: 19.46 },
    { lat: 19.45 },
    { lat: 19.48 },
  ]);
});

test("Directions lead to the stop whose pin was pressed", async () => {
  const { device } = await renderRoute();
  await showMap();

  fireEvent.press(screen.getByLabelText("Stop 3, Store C, Pending"));
  await pressButton("Directions");

  expect(device.system.openDirections).toHaveBeenCalledWith({ lat: 19.48, lng: -99.14 });
});

test("says so when no maps app opens", async () => {
  const { device } = await renderRoute();
  device.system.openDirections.mockRejectedValueOnce(new Error("No activity found"));

  await pressButton("Directions to next stop");

  expect(await screen.findByText("No maps app could be opened")).toBeOnTheScreen();
});

test("stops watching the position when another tab is opened", async () => {
  const { device } = await renderRoute();

  await userEvent.press(screen.getByLabelText("Settings"));
  await flushPendingWork();

  expect(device.countFixWatchers()).toBe(0);
});

test('shows "No route scheduled for today" and offers the store search', async () => {
  await renderRoute(createFakeDevice());
  expect(screen.getByText("No route scheduled for today")).toBeVisible();

  await pressButton("Find a store");

  expect(screen).toHavePathname("/stores");
});
