import { Hono } from "hono";

import type { PingReplay } from "./demo/pingReplay";
import { type ErrorStatus, GENERAL_CODE_BY_STATUS } from "./errors";
import type { FakeServer } from "./FakeServer";

export const DEFAULT_PING_INTERVAL_MS = 5000;

export const CONTROL_USAGE = `
  POST /fake/delay?ms=2000             delay requests
  POST /fake/fail?status=503&count=3   fail requests (without count: all of them)
  POST /fake/reset                     remove the delays and failures
  POST /fake/replay?intervalMs=1000    change the ping interval (0 stops the replay)
  /delay and /fail also take a route, such as route=POST+/visits*`;

function isErrorStatus(status: number): status is ErrorStatus {
  return status in GENERAL_CODE_BY_STATUS;
}

/** Exposes the controls of `server` over HTTP. */
export function createControlRouter(server: FakeServer, pingReplay: PingReplay): Hono {
  const router = new Hono();

  router.post("/delay", (context) => {
    const { route = "*", ms = 0 } = context.req.query();
    server.delayRequests(route, Number(ms));
    return context.body(null, 204);
  });

  router.post("/fail", (context) => {
    const { route = "*", count = Infinity } = context.req.query();
    const status = Number(context.req.query("status"));
    if (!isErrorStatus(status)) {
      return context.text(`status: expected one of ${Object.keys(GENERAL_CODE_BY_STATUS)}\n`, 422);
    }
    server.failRequests(route, status, { count: Number(count) });
    return context.body(null, 204);
  });

  router.post("/reset", (context) => {
    server.clearRules();
    return context.body(null, 204);
  });

  router.post("/replay", (context) => {
    const intervalMs = Number(context.req.query("intervalMs") ?? DEFAULT_PING_INTERVAL_MS);
    if (intervalMs > 0) pingReplay.start(intervalMs);
    else pingReplay.stop();
    return context.body(null, 204);
  });

  return router;
}
