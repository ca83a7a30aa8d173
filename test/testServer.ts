import { createFakeServer } from "@dev/fake-server/FakeServer";
import type { FakeServerData } from "@dev/fake-server/state";

import { ADMIN, ORGANISATION, PASSWORD, STORE, SUPERVISOR, WORKER, ZONE } from "./factories";

/** Never contacted: the fake device hands each request to the fake server in process. */
export const API_BASE_URL = "https://api.vereda.test";

/** Each table in `data` replaces the default one. */
export function createTestServer(data: Partial<FakeServerData> = {}) {
  return createFakeServer({
    organisation: ORGANISATION,
    password: PASSWORD,
    users: [WORKER, SUPERVISOR, ADMIN],
    zones: [ZONE],
    stores: [STORE],
    ...data,
  });
}
