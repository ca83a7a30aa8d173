import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import type { TeamMember, TeamMemberPage } from "@/api/generated";
import { MINUTE_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  ADMIN,
  buildTeamMember,
  buildTimestamp,
  OUT,
  SUPERVISOR,
  WORKER,
  ZONE,
} from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const ANA = buildTeamMember({ at: buildTimestamp("08:57"), visitedCount: 3, totalCount: 8 });
const DIEGO = buildTeamMember({ userId: "diego", name: "Diego Mora", ...OUT, inZone: false });

function createDevice(items: TeamMember[]) {
  const server = createTestServer();
  server.overrideRoute<TeamMemberPage>("GET /pings/latest", { items, nextCursor: null });
  return createFakeDevice(server);
}

function renderTeam(members = [ANA, DIEGO]) {
  return renderApp({ user: SUPERVISOR, device: createDevice(members) });
}

function listPinLabels() {
  return screen.getAllByTestId("map-marker").map((marker) => marker.props.accessibilityLabel);
}

test("the map shows zones and a labelled pin for each member with a position", async () => {
  const julia = buildTeamMember({ userId: "julia", name: "Julia Soto", dutyState: "off_duty" });
  const omar = buildTeamMember({ userId: "omar", dutyState: "not_started", lat: null, lng: null });
  await renderTeam([ANA, DIEGO, julia, omar]);

  expect(listPinLabels()).toEqual([
    "Julia Soto, Off duty",
    "Ana Torres, In zone",
    "Diego Mora, Outside",
  ]);
  expect(screen.getByTestId("map-polygon")).toHaveProp("vertices", ZONE.polygon);
});

test("a row shows progress and when the member was last seen", async () => {
  await renderTeam();

  expect(screen.getByText("3 of 8 visited · seen 3 min ago")).toBeVisible();
});

test('"No signal" appears as time passes, without any event', async () => {
  await renderTeam([ANA]);

  await advanceTime(12 * MINUTE_MS);

  expect(screen.getByText("No signal")).toBeVisible();
});

test("a count chip filters the pins and the rows", async () => {
  await renderTeam();

  await pressButton("1 outside");

  expect(listPinLabels()).toEqual(["Diego Mora, Outside"]);
  expect(screen.queryByText("Ana Torres")).toBeNull();
});

test("search narrows the rows by name", async () => {
  await renderTeam();

  await pressButton("Search the team");
  await userEvent.type(screen.getByRole("searchbox"), "mora");

  expect(screen.getByText("Diego Mora")).toBeVisible();
  expect(screen.queryByText("Ana Torres")).toBeNull();
});

test("a filter without matches offers to show everyone", async () => {
  await renderTeam([ANA]);

  await pressButton("0 outside");
  await pressButton("Show everyone");

  expect(screen.getByText("Ana Torres")).toBeVisible();
});

test("a pin opens that person's day", async () => {
  await renderTeam();

  await pressButton("Ana Torres, In zone");

  expect(screen).toHavePathname(`/person/${WORKER.id}`);
});

test("pressing a cluster zooms in until it splits", async () => {
  await renderTeam([
    ANA,
    DIEGO,
    buildTeamMember({ userId: "beto", name: "Beto Paz", lng: -99.141 }),
  ]);

  await pressButton("2 people, In zone");

  expect(listPinLabels()).toEqual(["Ana Torres, In zone", "Beto Paz, In zone"]);
});

test("pressing a cluster at one spot lists its members", async () => {
  await renderTeam([ANA, buildTeamMember({ userId: "beto", name: "Beto Paz" })]);

  await pressButton("2 people, In zone");

  expect(screen.getByText("At this spot")).toBeVisible();
});

test("a cluster's count is told apart from a stop number", async () => {
  await renderTeam([ANA, buildTeamMember({ userId: "beto", name: "Beto Paz" })]);

  expect(screen.getByTestId("map-marker")).toHaveTextContent("+2");
});

test("the map is told that the sheet covers its bottom edge", async () => {
  await renderTeam();

  expect(screen.getByTestId("map").props.bottomInset).toBeGreaterThan(0);
});

test("opening a search result closes the keyboard", async () => {
  await renderTeam();
  await pressButton("Search the team");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await userEvent.press(screen.getByText("Diego Mora"));
  await flushPendingWork();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("recentring restores the first region", async () => {
  await renderTeam([ANA, DIEGO, buildTeamMember({ userId: "beto", lng: -99.141 })]);
  const { region } = screen.getByTestId("map").props;
  await pressButton("2 people, In zone");

  await pressButton("Recentre the map");

  expect(screen.getByTestId("map")).toHaveProp("region", region);
});

test("without a map, a row still opens that person's day", async () => {
  const device = createDevice([ANA]);
  device.map.available = false;
  await renderApp({ user: SUPERVISOR, device });

  fireEvent.press(screen.getByText("Ana Torres"));
  await flushPendingWork();

  expect(screen).toHavePathname(`/person/${WORKER.id}`);
});

test("an admin without workers is led to Manage", async () => {
  await renderApp({ user: ADMIN, path: "/team", device: createDevice([]) });

  await pressButton("Set up your team");

  expect(screen).toHavePathname("/manage");
});

test("a failed first load offers Retry", async () => {
  const server = createTestServer();
  const restoreRoute = server.failRequests("GET /pings/latest", 503);
  await renderApp({ user: SUPERVISOR, server });

  restoreRoute();
  await pressButton("Retry");

  expect(screen.getByText("Ana Torres")).toBeVisible();
});
