import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { SECOND_MS } from "@/lib/dates";
import type { Position } from "@/lib/geometry";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildStore, OUT, STORE, ZONE } from "@test/factories";
import { fillFields, selectOption } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

function renderStore(store = STORE) {
  return renderAdminScreen(`stores/${store.id}`, { server: createTestServer({ stores: [store] }) });
}

async function dragPin(position: Position) {
  fireEvent(screen.getByLabelText("Store pin"), "dragEnd", position);
  await flushPendingWork();
}

function expectCoordinates(text: string) {
  expect(screen.getByLabelText("Coordinates")).toHaveDisplayValue(text);
}

describe("position", () => {
  test("a name and typed coordinates are enough for a store", async () => {
    const { server } = await renderAdminScreen("stores/new");
    await fillFields({ "Store name": "Kiosco", Coordinates: "19.441, -99.141" });

    await pressButton("Save store");

    expect(server.state.stores.at(-1)).toMatchObject({
      name: "Kiosco",
      lat: 19.441,
      lng: -99.141,
      radiusM: 150,
      zoneId: ZONE.id,
    });
  });

  test.each([
    ["", "Place the pin on the map, or type its coordinates."],
    ["19.44", "Enter a latitude and longitude such as 19.4326, -99.1332."],
  ])("the coordinates %j are refused", async (text, message) => {
    await renderStore();
    await fillFields({ Coordinates: text });

    await pressButton("Save store");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });

  test("the address and city are geocoded to a pin", async () => {
    const { server } = await renderAdminScreen("stores/new");
    await fillFields({ Address: "Av. Hidalgo 12", City: "CDMX" });

    await pressButton("Find this address");

    expect(server.getRequests("POST /geocode")).toMatchObject([
      { body: { address: "Av. Hidalgo 12, CDMX" } },
    ]);
    expect(screen.getByText("Found: Av. Hidalgo 12, Ciudad de México")).toBeOnTheScreen();
    expectCoordinates("19.44, -99.14");
  });

  test("an unknown address leaves the pin where it is", async () => {
    await renderStore();
    await fillFields({ Address: "Nowhere 1" });

    await pressButton("Find this address");

    expect(screen.getByRole("alert")).toHaveTextContent(/Place the pin on the map instead/);
    expectCoordinates("19.44, -99.14");
  });

  test("address search is not offered without a geocoder", async () => {
    const server = createTestServer();
    server.overrideRoute("GET /organisation/summary", { geocodingAvailable: false });

    await renderAdminScreen("stores/new", { server });

    expect(screen.getByLabelText("Address")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Find this address" })).toBeNull();
  });

  test("a tap places the pin", async () => {
    await renderAdminScreen("stores/new");

    fireEvent.press(screen.getByTestId("map"), { lat: 19.44123456, lng: -99.14 });
    await flushPendingWork();

    expectCoordinates("19.441235, -99.14");
  });

  test("the map follows typed coordinates", async () => {
    await renderStore();

    await fillFields({ Coordinates: "25.68, -100.31" });
    await advanceTime(SECOND_MS);

    expect(screen.getByTestId("map").props.region.lat).toBeCloseTo(25.68);
  });

  test("the current position places the pin, after the permission prompt", async () => {
    const { device } = await renderAdminScreen("stores/new");
    device.phone.permissions.foregroundLocation = "undetermined";

    await pressButton("Use my position");

    expectCoordinates("19.44, -99.14");
    expect(device.countFixWatchers()).toBe(0);
  });

  test("an inaccurate position places no pin", async () => {
    const { device } = await renderAdminScreen("stores/new");
    device.setFix({ accuracyM: 250 });

    await pressButton("Use my position");
    await advanceTime(15 * SECOND_MS);

    expect(screen.getByText("Your position was not found")).toBeOnTheScreen();
    expectCoordinates("");
  });

  test("a denied permission leads to the phone's settings", async () => {
    const { device } = await renderAdminScreen("stores/new");
    device.phone.permissions.foregroundLocation = "denied";

    await pressButton("Use my position");

    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test("location that is switched off leads to the phone's location settings", async () => {
    const { device } = await renderAdminScreen("stores/new");
    device.phone.locationServicesEnabled = false;

    await pressButton("Use my position");

    expect(device.system.openLocationSettings).toHaveBeenCalledTimes(1);
  });

  test("a tap on the map that dismisses the keyboard does not move the pin", async () => {
    await renderStore();
    jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);

    fireEvent.press(screen.getByTestId("map"), OUT);
    await flushPendingWork();

    expectCoordinates("19.44, -99.14");
  });

  test("an unmoved pin keeps its full precision", async () => {
    const { server } = await renderStore(buildStore({ lat: 19.441234567 }));

    await pressButton("Save store");

    expect(server.state.stores).toMatchObject([{ lat: 19.441234567 }]);
  });

  test("the radius is drawn as it is typed", async () => {
    await renderStore();

    await fillFields({ "Check-in radius": "400" });

    expect(screen.getByTestId("map-circle")).toHaveProp("radiusM", 400);
  });
});

describe("zone", () => {
  test("an automatic zone follows a dragged pin", async () => {
    const { server } = await renderStore();

    await dragPin(OUT);
    await pressButton("Save store");

    expect(server.state.stores).toMatchObject([{ ...OUT, zoneId: null }]);
  });

  test("a zone can be chosen for a store outside it", async () => {
    const { server } = await renderStore(buildStore({ ...OUT, zoneId: null }));

    await selectOption("Zone", "Centro");
    await pressButton("Save store");

    expect(server.state.stores).toMatchObject([{ zoneId: ZONE.id }]);
  });

  test("a chosen zone stays when the pin moves", async () => {
    const { server } = await renderStore(buildStore({ ...OUT, zoneId: ZONE.id }));

    await dragPin({ lat: 19.47, lng: -99.14 });
    await pressButton("Save store");

    expect(server.getRequests("PATCH /stores/*")).toMatchObject([
      { body: { lat: 19.47, zoneId: ZONE.id } },
    ]);
  });
});

test("an existing chain is suggested while typing", async () => {
  const stores = [buildStore({ chain: "Súper Sol" }), buildStore({ chain: "Farmasol" })];
  await renderAdminScreen("stores/new", { server: createTestServer({ stores }) });
  await fillFields({ Chain: "super" });
  expect(screen.queryByRole("button", { name: "Farmasol" })).toBeNull();

  await pressButton("Súper Sol");

  expect(screen.getByLabelText("Chain")).toHaveDisplayValue("Súper Sol");
});

test("a duplicate code is refused under its field", async () => {
  const server = createTestServer({ stores: [STORE, buildStore({ code: "007" })] });
  await renderAdminScreen(`stores/${STORE.id}`, { server });
  await fillFields({ "Store code": "007" });

  await pressButton("Save store");

  expect(screen.getByRole("alert")).toHaveTextContent("This code is already in use.");
});
