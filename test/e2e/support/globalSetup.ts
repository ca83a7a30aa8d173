import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { BUNDLE_DIRECTORY, exportPreviewBundle } from "./previewBundle";

/** Serves the preview on a free port, which the workers read from `PREVIEW_URL`. */
export default async function servePreview() {
  await exportPreviewBundle();

  const app = new Hono()
    .use(serveStatic({ root: BUNDLE_DIRECTORY }))
    .use(serveStatic({ root: BUNDLE_DIRECTORY, path: "index.html" }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => server.close();
}
