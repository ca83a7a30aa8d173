import { buildStore, SUPERVISOR } from "@test/factories";
import { startSession } from "@test/startSession";
import { createTestServer } from "@test/testServer";

import { fetchAllPages } from "./pagination";

test("fetchAllPages follows the cursor to the last page", async () => {
  const server = createTestServer({ stores: Array.from({ length: 2001 }, () => buildStore()) });
  const { session } = await startSession({ server, user: SUPERVISOR });

  const stores = await fetchAllPages((query) => session.api.listStores({ query }));

  expect(new Set(stores.map((store) => store.id)).size).toBe(2001);
});
