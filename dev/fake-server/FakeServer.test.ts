import { advanceTime } from "@test/advanceTime";
import { ADMIN, STORE, TODAY } from "@test/factories";
import { createTestServices, startSession } from "@test/startSession";

import { createControlRouter } from "./controlRouter";
import { createDemoServer } from "./demo/demoServer";
import { createPingReplay } from "./demo/pingReplay";
import { createApiRouter } from "./routes";
import openApiDocument from "../../server/openapi.json";

const ROUTE = "GET /health";

function createClient() {
  const { server, services } = createTestServices();
  const controlRouter = createControlRouter(server, createPingReplay(server.state));
  const sendControl = (path: string) => controlRouter.request(path, { method: "POST" });
  return { server, sendControl, api: services.anonymousApi };
}

test("has a route for every operation of the API, except those that need the real server", () => {
  const { routes } = createApiRouter(createClient().server.state);
  const routeNames = routes.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`,
  );
  const operationNames = Object.entries(openApiDocument.paths)
    .filter(([path]) => !/^\/(imports|exports|route\/optimize)/.test(path))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );

  expect(operationNames.filter((name) => !routeNames.includes(name))).toEqual([]);
});

test("answers 501 for route ordering", async () => {
  const { session } = await startSession({ user: ADMIN });

  const request = session.api.optimizeRoute({ body: { storeIds: [STORE.id] } });

  await expect(request).rejects.toMatchObject({ status: 501 });
});

test("fails only the given number of requests", async () => {
  const { server, api, sendControl } = createClient();
  await sendControl("/fail?status=503&count=2");

  await Promise.allSettled([api.getHealth(), api.getHealth(), api.getHealth()]);

  expect(server.getRequests(ROUTE).map(({ status }) => status)).toEqual([503, 503, 200]);
});

test("a reset ends the failures", async () => {
  const { api, sendControl } = createClient();
  await sendControl("/fail?status=401");

  await sendControl("/reset");

  await expect(api.getHealth()).resolves.toMatchObject({ status: 200 });
});

test.each([
  [1999, null],
  [2000, 200],
])("%i ms into a delay of 2000 ms, the status is %s", async (elapsedMs, status) => {
  const { server, api, sendControl } = createClient();
  await sendControl("/delay?ms=2000");
  void api.getHealth();

  await advanceTime(elapsedMs);

  expect(server.getRequests(ROUTE)).toMatchObject([{ status }]);
});

test("stores a record whose reply is dropped", async () => {
  const { server, session } = await startSession();
  server.dropReplies("POST /route/skips");
  const body = { id: "skip-id", date: TODAY, storeId: STORE.id, reason: "Store closed" };

  await expect(session.api.createRouteSkip({ body })).rejects.toMatchObject({
    code: "no_connection",
  });

  expect(server.state.skips).toMatchObject([body]);
});

test("the ping replay takes one demo worker out of the zone and back", async () => {
  const { state } = createDemoServer();
  createPingReplay(state).start(1000);

  await advanceTime(10_000);

  expect(state.breaches).toMatchObject([{ userName: "Diego Mora", state: "closed" }]);
});
