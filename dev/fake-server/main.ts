import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { parseArgs } from "node:util";

import { CONTROL_USAGE, createControlRouter, DEFAULT_PING_INTERVAL_MS } from "./controlRouter";
import { createDemoServer } from "./demo/demoServer";
import { createPingReplay } from "./demo/pingReplay";
import { ONE_TIME_CODE } from "./routes/passwords";

const { values: options } = parseArgs({
  options: {
    host: { type: "string", default: "127.0.0.1" },
    port: { type: "string", default: "8000" },
  },
});

const server = createDemoServer();
const pingReplay = createPingReplay(server.state);
pingReplay.start(DEFAULT_PING_INTERVAL_MS);

const app = new Hono()
  .use(cors({ exposeHeaders: ["ETag"] }))
  .route("/fake", createControlRouter(server, pingReplay))
  .route("/", server.app);

serve({ fetch: app.fetch, hostname: options.host, port: Number(options.port) }, ({ port }) => {
  console.log(`Fake API at http://${options.host}:${port}. Controls:${CONTROL_USAGE}`);
  console.log(`The code of every invitation and password reset is ${ONE_TIME_CODE}.`);
});
