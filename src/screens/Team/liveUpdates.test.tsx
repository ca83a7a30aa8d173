import { act, screen } from "@testing-library/react-native";

import type { TeamMemberPage } from "@/api/generated";
import { Avatar } from "@/components/Disc";
import { MINUTE_MS, SECOND_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildPingEvent,
  buildTeamMember,
  OUT,
  SUPERVISOR,
  WORKER,
} from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

// Each row renders one avatar, so its calls count the renders of rows.
jest.mock("@/components/Disc", () => {
  const actualModule = jest.requireActual("@/components/Disc");
  return { ...actualModule, Avatar: jest.fn(actualModule.Avatar) };
});

const TEAM_ROUTE = "GET /pings/latest";

test("one ping renders one pin and one row again, with 500 people on the map", async () => {
  const others = Array.from({ length: 499 }, (_, index) =>
    buildTeamMember({
      userId: `user-${index}`,
      name: `Worker ${index}`,
      lat: 19.44 + Math.floor(index / 100) * 0.001,
      lng: -99 + (index % 100) * 0.01,
    }),
  );
  const items = [buildTeamMember({ lng: -99.3 }), ...others];
  const server = createTestServer();
  server.overrideRoute<TeamMemberPage>(TEAM_ROUTE, { items, nextCursor: null });
  const device = createFakeDevice(server);
  const renderMarker = jest.spyOn(device.map, "Marker" as never) as jest.SpyInstance;
  await renderApp({ user: SUPERVISOR, device });
  expect(screen.getByText("500 in zone")).toBeVisible();
  expect(screen.getAllByTestId("map-marker").length).toBeGreaterThan(5);
  renderMarker.mockClear();
  jest.mocked(Avatar).mockClear();

  server.publishEvent(buildPingEvent({ lng: -99.301 }));
  await advanceTime(2 * SECOND_MS);

  expect(renderMarker.mock.calls.map(([props]) => props.position)).toEqual([
    { lat: 19.44, lng: -99.301 },
  ]);
  expect(jest.mocked(Avatar).mock.calls.map(([props]) => props.name)).toEqual(["Ana Torres"]);
});

test("a ping updates the map without a request", async () => {
  const server = createTestServer({ attendanceEvents: [buildAttendanceEvent()] });
  await renderApp({ user: SUPERVISOR, server });
  const requestCount = server.getRequests("*").length;

  server.publishEvent(buildPingEvent({ ...OUT, inZone: false }));
  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText("1 outside")).toBeVisible();
  expect(server.getRequests("*")).toHaveLength(requestCount);
});

test("a burst of pings renders a row once", async () => {
  const server = createTestServer({ attendanceEvents: [buildAttendanceEvent()] });
  await renderApp({ user: SUPERVISOR, server });
  jest.mocked(Avatar).mockClear();

  for (const lat of [19.441, 19.442, 19.443, 19.444]) {
    server.publishEvent(buildPingEvent({ lat }));
    await advanceTime(300);
  }

  expect(Avatar).toHaveBeenCalledTimes(1);
});

test("a slower refetch does not overwrite a newer event", async () => {
  const server = createTestServer({ attendanceEvents: [buildAttendanceEvent()] });
  await renderApp({ user: SUPERVISOR, server });
  const resumeRequests = server.suspendRequests(TEAM_ROUTE);
  await advanceTime(3 * MINUTE_MS);

  server.publishEvent(buildPingEvent({ ...OUT, inZone: false }));
  await advanceTime(2 * SECOND_MS);
  server.state.users[0].name = "Ana Torres Gil";
  resumeRequests();
  await flushPendingWork();

  expect(screen.getByLabelText("Ana Torres Gil, Outside")).toBeVisible();
});

test("changes missed between two streams are fetched once the second opens", async () => {
  const { server } = await renderApp({ user: SUPERVISOR });
  await advanceTime(20 * SECOND_MS);

  server.state.attendanceEvents.push(buildAttendanceEvent());
  server.closeStreams();
  await flushPendingWork();

  expect(screen.getByText("1 in zone")).toBeVisible();
});

test("while live, the team is fetched only every 3 minutes", async () => {
  const { server } = await renderApp({ user: SUPERVISOR });
  const requestCount = server.getRequests(TEAM_ROUTE).length;

  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByText("Live")).toBeVisible();
  expect(server.getRequests(TEAM_ROUTE)).toHaveLength(requestCount + 2);
});

test("while the stream is down, the team is polled every 30 seconds", async () => {
  const server = createTestServer();
  server.failRequests("GET /live/stream", 503);
  await renderApp({ user: SUPERVISOR, server });

  await advanceTime(90 * SECOND_MS);

  expect(screen.getByText("Every 30 s")).toBeVisible();
  expect(server.getRequests(TEAM_ROUTE)).toHaveLength(4);
});

test("nothing is polled in the background", async () => {
  const { server, device } = await renderApp({ user: SUPERVISOR });
  const requestCount = server.getRequests("*").length;

  act(() => device.setForeground(false));
  await advanceTime(10 * MINUTE_MS);

  expect(server.getRequests("*")).toHaveLength(requestCount);
});

test("offline, the team stays on screen with its age", async () => {
  const { device } = await renderApp({ user: SUPERVISOR });

  act(() => device.setAirplaneMode(true));
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText("Ana Torres")).toBeVisible();
  expect(screen.getByText("Not updating")).toBeVisible();
  expect(screen.getByText("Last updated 2 min ago.")).toBeVisible();
});

test("signing out closes the stream", async () => {
  const { server, device, services } = await renderApp({ user: SUPERVISOR });

  await act(() => services.sessionManager.signOut());
  await advanceTime(MINUTE_MS);

  expect(server.state.streams.size).toBe(0);
  expect(device.network.fetchStream).toHaveBeenCalledTimes(1);
});

test("a worker's app opens no stream and registers no push token", async () => {
  const { server, device } = await renderApp({ user: WORKER });

  expect(device.network.fetchStream).not.toHaveBeenCalled();
  expect(server.state.devices).toEqual([]);
});
