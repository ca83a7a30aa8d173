import { screen, userEvent } from "@testing-library/react-native";

import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildSchedule, buildStore, buildVisit, NOW, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const FAR_STORE = buildStore({ name: "Tienda Álamos", chain: "Mercadia", lat: 19.45 });
const NEAR_STORE = buildStore({ name: "Tienda Durango", chain: "La Esquina", lat: 19.441 });

function createServer(data = {}) {
  return createTestServer({ stores: [FAR_STORE, NEAR_STORE], ...data });
}

async function openStores(options = {}) {
  const context = await renderApp({
    user: WORKER,
    path: "/stores",
    server: createServer(),
    ...options,
  });
  // Indexing and sorting yield to timers between their slices.
  await advanceTime(10);
  return context;
}

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** In display order, which FlashList's recycled cells do not have in the tree. */
function listStoreNames() {
  return screen
    .queryAllByText(/^Tienda /)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((text) => text.props.children);
}

function enterQuery(query) {
  return userEvent.paste(screen.getByRole("searchbox"), query);
}

async function chooseFilter(filterName, optionName) {
  await pressButton(filterName);
  await userEvent.press(screen.getByRole("radio", { name: optionName }));
  await flushPendingWork();
}

test("lists the nearest store first", async () => {
  await openStores();

  expect(listStoreNames()).toEqual(["Tienda Durango", "Tienda Álamos"]);
  expect(screen.getByText("2 stores · nearest first")).toBeVisible();
});

test("lists stores by name without a position", async () => {
  const device = createFakeDevice(createServer());
  device.phone.permissions.foregroundLocation = "denied";

  await openStores({ device });

  expect(listStoreNames()).toEqual(["Tienda Álamos", "Tienda Durango"]);
  expect(screen.getByText("2 stores · by name")).toBeVisible();
});

test("searches after a cold start in airplane mode", async () => {
  const { device, restartApp } = await openStores();
  device.setAirplaneMode(true);
  await restartApp("/stores");

  await enterQuery("alamos");

  expect(listStoreNames()).toEqual(["Tienda Álamos"]);
});

test("shows close matches once typing pauses", async () => {
  await openStores();

  await enterQuery("durngo");
  await advanceTime(300);

  expect(await screen.findByText("1 close match · nearest first")).toBeVisible();
  expect(listStoreNames()).toEqual(["Tienda Durango"]);
});

test('says "Nothing matches" only after the typo search', async () => {
  await openStores();
  await enterQuery("farmacia");
  expect(screen.queryByText("Nothing matches")).toBeNull();

  await advanceTime(300);

  expect(await screen.findByText("Nothing matches")).toBeVisible();
});

test("says that no store is set up", async () => {
  await openStores({ server: createServer({ stores: [] }) });

  expect(screen.getByText("No stores yet")).toBeVisible();
});

test("offers Retry when the first download fails", async () => {
  const server = createServer();
  const restoreRequests = server.failRequests("GET /stores", 503);
  await openStores({ server });
  restoreRequests();

  await pressButton("Retry");

  expect(await screen.findByText("Tienda Durango")).toBeVisible();
});

test("filters by chain", async () => {
  await openStores();

  await chooseFilter("Chain", "Mercadia");

  expect(listStoreNames()).toEqual(["Tienda Álamos"]);
});

test("removes a filter through its chip", async () => {
  await openStores();
  await chooseFilter("Chain", "Mercadia");

  await pressButton("Remove filter: Mercadia");

  expect(listStoreNames()).toHaveLength(2);
});

test("offers to clear filters that match nothing", async () => {
  await openStores();
  await chooseFilter("Visited today", "Visited today");

  await pressButton("Clear filters");

  expect(listStoreNames()).toHaveLength(2);
});

test("counts only a completed visit as visited today", async () => {
  const visits = [
    buildVisit({ storeId: FAR_STORE.id, status: "completed", checkOutAt: NOW }),
    buildVisit({ storeId: NEAR_STORE.id }),
  ];
  await openStores({ server: createServer({ visits }) });

  await chooseFilter("Visited today", "Visited today");

  expect(listStoreNames()).toEqual(["Tienda Álamos"]);
});

test("marks today's stops and visited stores", async () => {
  const schedules = [buildSchedule({ storeIds: [NEAR_STORE.id] })];
  const visits = [buildVisit({ storeId: FAR_STORE.id, status: "completed", checkOutAt: NOW })];

  await openStores({ server: createServer({ schedules, visits }) });

  expect(screen.getByRole("button", { name: /Durango/ })).toHaveTextContent(/Stop 1$/);
  expect(screen.getByRole("button", { name: /Álamos/ })).toHaveTextContent(/Visited$/);
});

test("shows a chain only where the store's name lacks it", async () => {
  const stores = [FAR_STORE, buildStore({ name: "MERCADIA Roma", chain: "Mercadia" })];

  await openStores({ server: createServer({ stores }) });

  expect(screen.getAllByText("Mercadia")).toHaveLength(1);
});

test("opens a store's detail", async () => {
  await openStores();

  await pressButton(/Durango/);

  expect(screen).toHavePathname(`/store/${NEAR_STORE.id}`);
});
