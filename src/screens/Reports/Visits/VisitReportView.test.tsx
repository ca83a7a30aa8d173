import { screen, within } from "@testing-library/react-native";

import type { Store, Visit } from "@/api/generated";
import {
  buildSchedule,
  buildStore,
  buildTimestamp,
  buildVisit,
  STORE,
  WORKER,
} from "@test/factories";
import { pressButton } from "@test/pressButton";
import { pickDate, pressTab, renderReports } from "@test/renderReports";

const FRIDAY = "2026-03-13";
const CLOSED_STORE = buildStore({ name: "Mercado Roma" });
const INDEPENDENT_STORE = buildStore({ name: "Abarrotes Lupita", chain: "" });
const OFF_ROUTE_STORE = buildStore({ name: "Farmasol Juárez", chain: "Farmasol" });

function buildFridayVisit({ id, name, chain }: Store, overrides: Partial<Visit>) {
  return buildVisit({
    storeId: id,
    storeName: name,
    storeChain: chain,
    date: FRIDAY,
    status: "completed",
    checkInAt: buildTimestamp("10:00", FRIDAY),
    checkOutAt: buildTimestamp("10:25", FRIDAY),
    ...overrides,
  });
}

const FAR_VISIT = buildFridayVisit(STORE, { far: true, distanceM: 400 });

function renderVisits() {
  const storeIds = [STORE.id, CLOSED_STORE.id, INDEPENDENT_STORE.id];
  return renderReports("Visits", {
    stores: [STORE, CLOSED_STORE, INDEPENDENT_STORE, OFF_ROUTE_STORE],
    schedules: [buildSchedule({ storeIds, validFrom: FRIDAY })],
    visits: [
      FAR_VISIT,
      buildFridayVisit(OFF_ROUTE_STORE, { planned: false }),
      buildFridayVisit(CLOSED_STORE, {
        status: "cancelled",
        checkOutAt: null,
        cancelledAt: buildTimestamp("10:05", FRIDAY),
        cancelReason: "Store closed",
      }),
    ],
  });
}

async function renderLastWeek() {
  const context = await renderVisits();
  await pressButton("Previous period");
  return context;
}

function getRow(name: string) {
  return within(screen.getByRole("button", { name }));
}

test("coverage counts stops, and unplanned visits separately", async () => {
  await renderLastWeek();

  for (const label of ["Coverage: 33%", "Visited: 1", "Unvisited: 2", "Unplanned: 1"]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('an unvisited stop shows its reason, or else "Skipped"', async () => {
  await renderLastWeek();

  expect(getRow("Mercado Roma").getByText("“Store closed”")).toBeVisible();
  expect(getRow("Abarrotes Lupita").getByText("Skipped")).toBeVisible();
});

test("a visited stop shows its times and a far check-in", async () => {
  await renderLastWeek();

  await pressTab("Visited");

  expect(getRow("Mercado Alameda").getByText("Ana Torres · 10:00–10:25")).toBeVisible();
  expect(getRow("Mercado Alameda").getByText("400 m away")).toBeVisible();
});

test("unplanned visits have their own list", async () => {
  await renderLastWeek();

  await pressTab("Unplanned");

  expect(screen.getByText("Farmasol Juárez")).toBeVisible();
});

test("today's stops are pending, not unvisited", async () => {
  await renderVisits();
  expect(screen.getByText("No stop was missed")).toBeVisible();

  await pressTab("Pending");

  expect(getRow("Mercado Roma").getByText("Pending")).toBeVisible();
});

test("a row opens its visit", async () => {
  await renderLastWeek();
  await pressTab("Visited");

  await pressButton("Mercado Alameda");

  expect(screen).toHavePathname(`/visit/${FAR_VISIT.id}`);
});

test("a stop without a visit opens the person's day", async () => {
  await renderLastWeek();

  await pressButton("Abarrotes Lupita");

  expect(screen).toHavePathname(`/person/${WORKER.id}`);
});

test("coverage is broken down by person", async () => {
  await renderLastWeek();

  await pressButton("By person");

  expect(getRow("Ana Torres").getByText("33%")).toBeVisible();
  expect(getRow("Ana Torres").getByText("1 of 3 visited · 1 unplanned")).toBeVisible();
});

test.each([
  ["Mercado", "Coverage: 50%"],
  ["No chain", "Coverage: 0%"],
])("the chain row %s opens only its own stops", async (chainName, expectedLabel) => {
  await renderLastWeek();
  await pressButton("By chain");

  await pressButton(chainName);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test("a preset sets both dates", async () => {
  const { server } = await renderVisits();
  await pressButton("Period: 16–22 Mar");

  await pressButton("Last month");

  expect(server.getRequests("GET /reports/visits").at(-1)?.query).toMatchObject({
    startDate: "2026-02-01",
    endDate: "2026-02-28",
  });
});

test("any two dates can be picked", async () => {
  await renderVisits();
  await pressButton("Period: 16–22 Mar");

  await pickDate(/^From:/, FRIDAY);
  await pickDate(/^To:/, "2026-03-16");
  await pressButton("Apply");

  expect(screen.getByRole("button", { name: "Period: 13–16 Mar" })).toBeVisible();
  expect(screen.getByLabelText("Coverage: 17%")).toBeVisible();
});

test('a period without stops or visits reads "No data for this period"', async () => {
  await renderReports("Visits");

  expect(screen.getByText("No data for this period")).toBeVisible();
});

test("a range that was shortened to the limit says why", async () => {
  await renderReports("Visits");
  await pressButton(/^Period:/);

  await pickDate(/^From/, "2023-01-01");

  expect(screen.getByText("A period can cover up to 731 days.")).toBeVisible();
});
