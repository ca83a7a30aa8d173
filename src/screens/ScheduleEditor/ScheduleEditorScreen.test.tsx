import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { ADMIN, buildSchedule, buildStore, OUT, WORKER, ZONE } from "@test/factories";
import { pressRadio, pressSwitch } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const ALAMEDA = buildStore({ name: "Alameda" });
const BUCARELI = buildStore({ name: "Bucareli" });
const CONDESA = buildStore({ name: "Condesa", ...OUT });
const STORES = [ALAMEDA, BUCARELI, CONDESA];
const SHORTER_ORDER = {
  storeIds: [ALAMEDA.id, CONDESA.id, BUCARELI.id],
  distanceM: 7400,
  originalDistanceM: 10_900,
};

function createServer({ stores = STORES, ...data } = {}) {
  const schedules = [buildSchedule({ storeIds: stores.map(({ id }) => id) })];
  return createTestServer({ stores, schedules, ...data });
}

async function openSchedule(server = createServer()) {
  await renderApp({ user: ADMIN, path: "/admin/schedules", server });
  await pressButton("Ana Torres");
  await flushPendingWork();
  return server;
}

async function openNewSchedule() {
  const server = createServer({ schedules: [] });
  await renderApp({ user: ADMIN, path: "/admin/schedules", server });
  await pressButton("Add schedule");
  return server;
}

async function toggleCheckboxes(...names) {
  for (const name of names) await userEvent.press(screen.getByRole("checkbox", { name }));
}

test("creates a schedule from today, with the stores in the order they were picked", async () => {
  const server = await openNewSchedule();
  await pressButton("Choose a person");
  await pressRadio("Ana Torres");
  await toggleCheckboxes("Thursday", "Monday");
  await pressButton("Add stores");
  await toggleCheckboxes("Bucareli", "Alameda");
  await pressButton("Done");

  await pressButton("Save schedule");

  expect(server.state.schedules).toMatchObject([
    {
      userId: WORKER.id,
      weekdays: [1, 4],
      storeIds: [BUCARELI.id, ALAMEDA.id],
      validFrom: "2026-03-16",
      validTo: null,
    },
  ]);
});

test("the store picker can be limited to the person's zone", async () => {
  const stores = [ALAMEDA, BUCARELI, { ...CONDESA, zoneId: null }];
  await openSchedule(createServer({ stores }));
  await pressButton("Add stores");

  await pressButton("Only in Centro");

  expect(screen.getByRole("checkbox", { name: "Alameda" })).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: "Condesa" })).toBeNull();
});

test("offers only field workers", async () => {
  await openNewSchedule();

  await pressButton("Choose a person");

  expect(screen.getByRole("radio")).toHaveTextContent(/Ana Torres/);
});

test("refuses a schedule without a person, a weekday or a store", async () => {
  await openNewSchedule();

  await pressButton("Save schedule");

  expect(screen.getByText("A route needs a field worker.")).toBeOnTheScreen();
  expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
  expect(screen.getByText("Add at least one store.")).toBeOnTheScreen();
});

test("refuses more than 200 stops", async () => {
  await openSchedule(createServer({ stores: Array.from({ length: 201 }, () => buildStore()) }));

  await pressButton("Save schedule");

  expect(screen.getByText("A route has up to 200 stops. Remove some stores.")).toBeOnTheScreen();
});

test("saves an end date", async () => {
  const server = await openSchedule();
  await pressButton("From 2 Mar 2026");
  await pressSwitch("No end date");
  await pressButton("Last day: 15 Apr 2026");
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", "2026-06-30");
  await pressButton("Done");

  await pressButton("Save schedule");

  expect(server.state.schedules[0].validTo).toBe("2026-06-30");
});

test("removes a stop", async () => {
  const server = await openSchedule();
  await pressButton("Bucareli");
  await pressButton("Remove");

  await pressButton("Save schedule");

  expect(server.state.schedules[0].storeIds).toEqual([ALAMEDA.id, CONDESA.id]);
});

test("warns about a store outside the person's zone", async () => {
  await openSchedule();

  expect(screen.getByText("1 store is outside Centro")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Condesa" })).toHaveTextContent(/Outside zone/);
});

test.each([
  ["no zone", { users: [{ ...WORKER, zoneId: null }, ADMIN] }],
  ["a deactivated zone", { zones: [{ ...ZONE, active: false }] }],
])("does not warn for a person with %s", async (_description, data) => {
  await openSchedule(createServer(data));

  expect(screen.getByRole("button", { name: "Condesa" })).not.toHaveTextContent(/Outside zone/);
});

test("marks a deactivated store", async () => {
  await openSchedule(createServer({ stores: [{ ...ALAMEDA, active: false }] }));

  expect(screen.getByRole("button", { name: "Alameda" })).toHaveTextContent(/Deactivated/);
});

describe("a shorter order", () => {
  function openScheduleWithOrder(order) {
    const server = createServer();
    server.overrideRoute("POST /route/optimize", order, { count: 1 });
    return openSchedule(server);
  }

  test("states the distance saved", async () => {
    await openScheduleWithOrder(SHORTER_ORDER);

    expect(screen.getByText("Saves 3.5 km of 10.9 km")).toBeOnTheScreen();
  });

  test("is saved once it is applied", async () => {
    const server = await openScheduleWithOrder(SHORTER_ORDER);

    await pressButton("Apply");
    await pressButton("Save schedule");

    expect(server.state.schedules[0].storeIds).toEqual([ALAMEDA.id, CONDESA.id, BUCARELI.id]);
  });

  test("cannot be applied while it is recomputed for changed stops", async () => {
    const server = await openScheduleWithOrder(SHORTER_ORDER);
    server.suspendRequests("POST /route/optimize");

    await pressButton("Bucareli");
    await pressButton("Move up");

    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
  });

  test("is withdrawn when two stops remain", async () => {
    await openScheduleWithOrder(SHORTER_ORDER);

    await pressButton("Bucareli");
    await pressButton("Remove");

    expect(screen.queryByText("A shorter order exists")).toBeNull();
  });

  test("is not offered for less than 100 m", async () => {
    await openScheduleWithOrder({ ...SHORTER_ORDER, distanceM: 10_801 });

    expect(screen.queryByText("A shorter order exists")).toBeNull();
  });

  test("shows no error when the server answers 501", async () => {
    const server = await openSchedule(createServer({ stores: [ALAMEDA, BUCARELI, buildStore()] }));

    expect(server.getRequests("POST /route/optimize")).toMatchObject([{ status: 501 }]);
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

test("Retry loads the stores after a failure", async () => {
  const server = createServer();
  const restoreRoute = server.failRequests("GET /stores", 503);
  await openSchedule(server);
  restoreRoute();

  await pressButton("Retry");

  expect(screen.getByText("Bucareli")).toBeOnTheScreen();
});

test("deletes a schedule", async () => {
  await openSchedule();

  await pressButton("Delete");

  expect(screen.getByText("No routes scheduled yet")).toBeOnTheScreen();
});
