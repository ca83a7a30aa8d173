import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Position } from "@/lib/geometry";
import { flushPendingWork } from "@test/advanceTime";
import { buildStore, buildZone, OUT, STORE, ZONE } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

const SOUTH_WEST = { lat: 19.43, lng: -99.15 };
const SOUTH_EAST = { lat: 19.43, lng: -99.13 };
const NORTH_EAST = { lat: 19.45, lng: -99.13 };
const NORTH_WEST = { lat: 19.45, lng: -99.15 };
const FAR_NORTH = { lat: 19.47, lng: -99.14 };
const MONTERREY = { lat: 25.68, lng: -100.31 };
const ZONE_PATH = `zones/${ZONE.id}`;

async function tapMap(...positions: Position[]) {
  for (const position of positions) {
    fireEvent.press(screen.getByTestId("map"), position);
    await flushPendingWork();
  }
}

async function dragPoint(pointNumber: number, position: Position) {
  fireEvent(screen.getByLabelText(`Point ${pointNumber}`), "dragEnd", position);
  await flushPendingWork();
}

function getVertices() {
  return screen.queryAllByLabelText(/^Point \d+$/).map((marker) => marker.props.position);
}

function expectMapCenter({ lat, lng }: Position) {
  expect(screen.getByTestId("map").props.region).toMatchObject({
    lat: expect.closeTo(lat, 1),
    lng: expect.closeTo(lng, 1),
  });
}

function renderWithoutMap() {
  const device = createFakeDevice(createTestServer({ zones: [] }));
  device.map.available = false;
  return renderAdminScreen("zones/new", { device });
}

describe("drawing", () => {
  test("three taps and a name make a zone", async () => {
    const { server } = await renderAdminScreen("zones/new");
    await tapMap(SOUTH_WEST, SOUTH_EAST, NORTH_EAST);
    await fillFields({ "Zone name": "Roma" });

    await pressButton("Save zone");

    expect(server.state.zones.at(-1)).toMatchObject({
      name: "Roma",
      polygon: [SOUTH_WEST, SOUTH_EAST, NORTH_EAST],
    });
  });

  test("two points cannot be saved", async () => {
    await renderAdminScreen("zones/new");
    await tapMap(SOUTH_WEST, SOUTH_EAST);
    await fillFields({ "Zone name": "Roma" });

    await pressButton("Save zone");

    expect(screen.getByRole("alert")).toHaveTextContent("A zone needs at least 3 points.");
  });

  test("a tap adds a point to the nearest edge", async () => {
    await renderAdminScreen(ZONE_PATH);

    await tapMap(FAR_NORTH);

    expect(getVertices()).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_EAST, FAR_NORTH, NORTH_WEST]);
  });

  test("a 201st point is refused", async () => {
    const polygon = Array.from({ length: 200 }, (_, index) => ({
      lat: 19 + (index / 200) ** 2,
      lng: -99 + index / 200,
    }));
    await renderAdminScreen(ZONE_PATH, {
      server: createTestServer({ zones: [{ ...ZONE, polygon }] }),
    });

    await tapMap(FAR_NORTH);

    expect(screen.getByText("A zone can have up to 200 points.")).toBeOnTheScreen();
    expect(screen.getByText("200 points")).toBeOnTheScreen();
  });

  test("a dragged point is saved", async () => {
    const { server } = await renderAdminScreen(ZONE_PATH);

    await dragPoint(3, FAR_NORTH);
    await pressButton("Save zone");

    expect(server.state.zones).toMatchObject([
      { polygon: [SOUTH_WEST, SOUTH_EAST, FAR_NORTH, NORTH_WEST] },
    ]);
  });

  test("a selected point can be removed", async () => {
    await renderAdminScreen(ZONE_PATH);

    await pressButton("Point 2");
    await pressButton("Remove point");

    expect(getVertices()).toEqual([SOUTH_WEST, NORTH_EAST, NORTH_WEST]);
  });

  test("a tap that clears the selection adds no point", async () => {
    await renderAdminScreen(ZONE_PATH);
    await pressButton("Point 2");

    await tapMap(FAR_NORTH);

    expect(screen.queryByRole("button", { name: "Remove point" })).toBeNull();
    expect(screen.getByText("4 points")).toBeOnTheScreen();
  });

  test("Undo reverts one edit at a time", async () => {
    await renderAdminScreen("zones/new");
    await tapMap(SOUTH_WEST, SOUTH_EAST);
    await dragPoint(1, NORTH_WEST);

    await pressButton("Undo");
    expect(getVertices()).toEqual([SOUTH_WEST, SOUTH_EAST]);

    await pressButton("Undo");
    expect(getVertices()).toEqual([SOUTH_WEST]);
  });

  test("an outline that crosses itself is reported at once and never sent", async () => {
    const { server } = await renderAdminScreen(ZONE_PATH);

    await dragPoint(1, { lat: 19.44, lng: -99.12 });
    expect(screen.getByRole("alert")).toHaveTextContent(/The outline crosses itself/);

    await pressButton("Save zone");
    expect(server.getRequests("PATCH /zones/*")).toEqual([]);
  });

  test("going back asks before discarding drawn points", async () => {
    const { device } = await renderAdminScreen("zones/new");
    device.phone.confirmationAnswer = false;
    await tapMap(SOUTH_WEST);

    await pressButton("Back");

    expect(screen).toHavePathname("/admin/zones/new");
  });
});

describe("surroundings", () => {
  test("the count of active stores inside follows the outline", async () => {
    const stores = [STORE, buildStore(OUT), buildStore({ active: false })];
    await renderAdminScreen(ZONE_PATH, { server: createTestServer({ stores }) });
    expect(screen.getByText("1 store inside")).toBeOnTheScreen();

    await tapMap(FAR_NORTH);

    expect(screen.getByText("2 stores inside")).toBeOnTheScreen();
  });

  test("every store is counted when there are too many to draw", async () => {
    const stores = Array.from({ length: 1001 }, () => buildStore());

    await renderAdminScreen(ZONE_PATH, { server: createTestServer({ stores }) });

    expect(screen.getByText("1,001 stores inside")).toBeOnTheScreen();
    expect(screen.getAllByTestId("map-circle")).toHaveLength(300);
  });

  test("other zones are drawn behind the edited one", async () => {
    const otherZone = buildZone({ polygon: [NORTH_WEST, NORTH_EAST, FAR_NORTH] });

    await renderAdminScreen(ZONE_PATH, { server: createTestServer({ zones: [ZONE, otherZone] }) });

    await waitFor(() => expect(screen.getAllByTestId("map-polygon")).toHaveLength(2));
    const polygons = screen.getAllByTestId("map-polygon").map(({ props }) => props.vertices);
    expect(polygons).toEqual([otherZone.polygon, ZONE.polygon]);
  });

  test.each([
    ["its stores", [buildStore(MONTERREY)], MONTERREY],
    ["the city of its time zone", [], { lat: 19.4, lng: -99.15 }],
  ])("the map of an organisation without zones opens on %s", async (_area, stores, center) => {
    await renderAdminScreen("zones/new", { server: createTestServer({ zones: [], stores }) });

    await waitFor(() => expectMapCenter(center));
  });

  test("the map moves to the admin's position, however inaccurate", async () => {
    const { device } = await renderAdminScreen("zones/new");
    device.setFix({ ...MONTERREY, accuracyM: 900 });

    await pressButton("Go to my position");

    expectMapCenter(MONTERREY);
  });

  test("the map moves to a place that is found by name", async () => {
    const { server } = await renderAdminScreen("zones/new");
    server.overrideRoute("POST /geocode", { ...MONTERREY, label: "Monterrey" });
    await pressButton("Find a place");
    await fillFields({ "City, neighbourhood or address": "Monterrey" });

    await pressButton("Search");

    expectMapCenter(MONTERREY);
  });
});

describe("without a map", () => {
  test("a zone is saved from typed coordinates", async () => {
    const { server } = await renderWithoutMap();
    await pressButton("Type coordinates");
    await fillFields({ "Points of the zone": "19.43, -99.15\n19.43, -99.13\n19.45, -99.13" });
    await pressButton("Use these points");
    await fillFields({ "Zone name": "Roma" });

    await pressButton("Save zone");

    expect(server.state.zones).toMatchObject([{ polygon: [SOUTH_WEST, SOUTH_EAST, NORTH_EAST] }]);
  });

  test("an invalid line of coordinates is named", async () => {
    await renderWithoutMap();
    await pressButton("Type coordinates");
    await fillFields({ "Points of the zone": "19.43, -99.15\n19.43" });

    await pressButton("Use these points");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Line 2 is not/);
  });

  test("the coordinates scroll, because their field shows only six lines", async () => {
    await renderWithoutMap();

    await pressButton("Type coordinates");

    expect(screen.getByLabelText("Points of the zone")).toHaveProp("scrollEnabled", true);
  });

  test("typed coordinates survive closing their sheet", async () => {
    await renderWithoutMap();
    await pressButton("Type coordinates");
    await fillFields({ "Points of the zone": "19.43, -99.15" });

    await pressButton("Close");
    await pressButton("Type coordinates");

    expect(screen.getByLabelText("Points of the zone")).toHaveDisplayValue("19.43, -99.15");
  });

  test("the admin's position becomes a point", async () => {
    await renderWithoutMap();

    await pressButton("Add my position");
    await pressButton("Type coordinates");

    expect(screen.getByLabelText("Points of the zone")).toHaveDisplayValue("19.44, -99.14");
  });
});

test("a zone is deactivated from its options", async () => {
  const { server } = await renderAdminScreen(ZONE_PATH);

  await pressButton("More options");
  await pressButton("Deactivate");

  expect(server.state.zones).toMatchObject([{ active: false }]);
});
