import { screen } from "@testing-library/react-native";

import type { Visit } from "@/api/generated";
import {
  buildSchedule,
  buildStore,
  buildTimestamp,
  buildVisit,
  STORE,
  WORKER,
} from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const NORTH_STORE = buildStore({ name: "Farmacia Norte", lat: 19.45 });
const UNPLANNED_STORE = buildStore({ name: "Abarrotes Luna" });
const FIRST_VISIT = buildVisit({ status: "completed", checkOutAt: buildTimestamp("09:30") });

function renderHome(visits: Visit[]) {
  const server = createTestServer({
    stores: [STORE, NORTH_STORE, UNPLANNED_STORE],
    schedules: [buildSchedule({ storeIds: [STORE.id, NORTH_STORE.id] })],
    visits,
  });
  return renderApp({ user: WORKER, server });
}

async function renderHomeAfterOfflineWeek() {
  const { device, restartApp } = await renderHome([]);
  device.setAirplaneMode(true);
  jest.setSystemTime(new Date(buildTimestamp("09:00", "2026-03-23")));
  return restartApp();
}

test("shows the progress and the remaining distance", async () => {
  await renderHome([FIRST_VISIT]);

  expect(screen.getByText("1 of 2 visited")).toBeVisible();
  expect(screen.getByText("About 1.1 km to go")).toBeVisible();
});

test("shows the next stop with its estimate", async () => {
  await renderHome([FIRST_VISIT]);

  expect(screen.getByText("Farmacia Norte")).toBeVisible();
  expect(screen.getByText("≈ 4 min")).toBeVisible();
});

test("Open visit leads to the next stop", async () => {
  await renderHome([FIRST_VISIT]);

  await pressButton("Open visit");

  expect(screen).toHavePathname(`/store/${NORTH_STORE.id}/visit`);
});

test("shows the times of the last visit", async () => {
  await renderHome([FIRST_VISIT]);

  expect(screen.getByText("Last visit · 09:00–09:30")).toBeVisible();
});

test("an open visit replaces the next stop, even off the route", async () => {
  await renderHome([buildVisit({ storeId: UNPLANNED_STORE.id })]);

  expect(screen.getByText("Abarrotes Luna")).toBeVisible();
  expect(screen.queryByText("Next stop")).toBeNull();
});

test("says so when no stop is left", async () => {
  await renderHome([FIRST_VISIT, { ...FIRST_VISIT, id: "second-visit", storeId: NORTH_STORE.id }]);

  expect(screen.getByText("All done for today")).toBeVisible();
});

test("does not mistake a cache that has run out for a day without a route", async () => {
  await renderHomeAfterOfflineWeek();

  expect(screen.getByText("Today's route is not on this phone")).toBeVisible();
});

test("Download route says why it failed", async () => {
  await renderHomeAfterOfflineWeek();

  await pressButton("Download route");

  expect(await screen.findByText("Check your signal and try again.")).toBeOnTheScreen();
});
