import type { FakeServerData } from "@dev/fake-server/state";

import { buildTimestamp, SUPERVISOR } from "./factories";
import { renderApp } from "./renderApp";
import { createTestServer } from "./testServer";

/** Opens `path` as `SUPERVISOR` at noon, on a server that holds `data`. */
export function renderSupervisorApp(path: string, data: Partial<FakeServerData> = {}) {
  jest.setSystemTime(new Date(buildTimestamp("12:00")));
  return renderApp({ user: SUPERVISOR, path, server: createTestServer(data) });
}
