import { MINUTE_MS, SECOND_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildTeamMember, SUPERVISOR, TODAY, WORKER } from "@test/factories";
import { startSession } from "@test/startSession";
import { createTestServer } from "@test/testServer";

const STREAM_ROUTE = "GET /live/stream";

async function startConnection(server = createTestServer()) {
  const { session, device } = await startSession({ user: SUPERVISOR, server });
  const onEvent = jest.fn();
  session.live.subscribeToEvents(onEvent);
  const stopConnection = session.live.start();
  await flushPendingWork();
  return {
    server,
    device,
    onEvent,
    stopConnection,
    getMode: () => session.live.state.getState().mode,
    listStatuses: () => server.getRequests(STREAM_ROUTE).map((request) => request.status),
  };
}

/** Returns a server whose streams send `chunks`, then close or stay silent. */
function createScriptedServer(chunks: Uint8Array[], { close = false } = {}) {
  const server = createTestServer();
  server.overrideRoute(STREAM_ROUTE, () => {
    const body = new ReadableStream({
      start(controller) {
        chunks.forEach((chunk) => controller.enqueue(chunk));
        if (close) controller.close();
      },
    });
    return new Response(body);
  });
  return server;
}

function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

test("an event split inside a multi-byte character arrives intact", async () => {
  const member = buildTeamMember({ name: "Íñigo" });
  const event = { type: "attendance", userId: WORKER.id, date: TODAY, member };
  const bytes = encodeText(`: connected\n\nevent:attendance\ndata:${JSON.stringify(event)}\n\n`);

  const { onEvent } = await startConnection(
    createScriptedServer(Array.from(bytes, (byte) => Uint8Array.of(byte))),
  );

  expect(onEvent.mock.calls).toEqual([[event]]);
});

test("heartbeats keep one connection open", async () => {
  const { getMode, listStatuses } = await startConnection();

  await advanceTime(5 * MINUTE_MS);

  expect(getMode()).toBe("live");
  expect(listStatuses()).toEqual([200]);
});

test("a stream that is silent for 40 seconds is replaced", async () => {
  const { listStatuses } = await startConnection(
    createScriptedServer([encodeText(": connected\n\n")]),
  );

  await advanceTime(39 * SECOND_MS);
  expect(listStatuses()).toHaveLength(1);
  await advanceTime(SECOND_MS);
  expect(listStatuses()).toHaveLength(2);
});

test("a stream closed at token expiry reopens with a renewed token", async () => {
  const { server, getMode, listStatuses } = await startConnection();
  await advanceTime(MINUTE_MS);

  server.expireAccessTokens();
  server.closeStreams();
  await flushPendingWork();

  expect(listStatuses()).toEqual([200, 401, 200]);
  expect(getMode()).toBe("live");
});

test("a captive portal's page does not count as live", async () => {
  const { getMode } = await startConnection(
    createScriptedServer([encodeText("<html>Sign in</html>\n")], { close: true }),
  );

  expect(getMode()).toBe("polling");
});

test("failed connections are retried with growing delays", async () => {
  const server = createTestServer();
  server.failRequests(STREAM_ROUTE, 503);
  const { listStatuses } = await startConnection(server);

  // Delays of at most 2, 4, 8 and 16 seconds; the next ends after at least 46 seconds in total.
  await advanceTime(45 * SECOND_MS);

  expect(listStatuses()).toEqual([503, 503, 503, 503, 503]);
});

test("a stream that closes right after opening backs off too", async () => {
  const { listStatuses } = await startConnection(
    createScriptedServer([encodeText(": connected\n\n")], { close: true }),
  );

  await advanceTime(45 * SECOND_MS);

  expect(listStatuses()).toHaveLength(5);
});

test("regaining connectivity reconnects without waiting for the backoff", async () => {
  const { device, getMode } = await startConnection();
  device.setAirplaneMode(true);
  await advanceTime(2 * MINUTE_MS);
  expect(getMode()).toBe("polling");

  device.setAirplaneMode(false);
  await flushPendingWork();

  expect(getMode()).toBe("live");
});

test("the stream is open only in the foreground", async () => {
  const { server, device } = await startConnection();

  device.setForeground(false);
  await advanceTime(2 * MINUTE_MS);
  expect(server.state.streams.size).toBe(0);

  device.setForeground(true);
  device.setForeground(true);
  await flushPendingWork();
  expect(server.state.streams.size).toBe(1);
});

test("a stopped connection is not retried", async () => {
  const server = createTestServer();
  server.failRequests(STREAM_ROUTE, 503);
  const { stopConnection, listStatuses } = await startConnection(server);

  stopConnection();
  await advanceTime(5 * MINUTE_MS);

  expect(listStatuses()).toEqual([503]);
});
