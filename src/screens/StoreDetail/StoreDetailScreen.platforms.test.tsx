import { screen } from "@testing-library/react-native";

import { buildSchedule, buildTimestamp, buildVisit, STORE, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const UNPLANNED_NOTE = "It will be recorded as an unplanned visit.";

function openStore(data = {}) {
  return renderApp({ user: WORKER, path: `/store/${STORE.id}`, server: createTestServer(data) });
}

test("shows the store's chain, address, zone and distance", async () => {
  await openStore({ stores: [{ ...STORE, lat: 19.45 }] });

  for (const text of ["Mercado", "Av. Hidalgo 12, Ciudad de México", "Centro", "1.1 km"]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("says that a visit off the route is unplanned", async () => {
  await openStore();

  expect(screen.getByText(UNPLANNED_NOTE)).toBeVisible();
});

test("shows a store on today's route as a planned stop", async () => {
  await openStore({ schedules: [buildSchedule()] });

  expect(screen.getByText("Stop 1 of 1")).toBeVisible();
  expect(screen.queryByText(UNPLANNED_NOTE)).toBeNull();
});

test('"Start visit" opens the check-in', async () => {
  await openStore();

  await pressButton("Start visit");

  expect(screen).toHavePathname(`/store/${STORE.id}/visit`);
});

test("offers to continue an open visit", async () => {
  await openStore({ visits: [buildVisit()] });

  expect(screen.getByRole("button", { name: "Continue visit" })).toBeVisible();
});

test("shows the previous visit", async () => {
  const date = "2026-03-09";
  const times = {
    checkInAt: buildTimestamp("10:00", date),
    checkOutAt: buildTimestamp("10:25", date),
  };

  await openStore({ visits: [buildVisit({ date, status: "completed", ...times })] });

  expect(screen.getByText("Monday, 9 March")).toBeVisible();
});

test("opens directions to the store", async () => {
  const { device } = await openStore();

  await pressButton("Directions");

  expect(device.system.openDirections).toHaveBeenCalledWith({ lat: 19.44, lng: -99.14 });
});

test("offers no visit to a deactivated store", async () => {
  await openStore({ stores: [{ ...STORE, active: false }] });

  expect(screen.getByText("This store is no longer in use")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Start visit" })).toBeNull();
});

test("explains a link to an unknown store", async () => {
  await openStore({ stores: [] });

  expect(screen.getByText("Store not found")).toBeVisible();
});
