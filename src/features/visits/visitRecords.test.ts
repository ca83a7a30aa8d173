import { OUT, STORE } from "@test/factories";
import { startSyncSession } from "@test/syncSession";

import { saveCheckIn } from "./visitRecords";

test("a far check-in without a reason is not queued", async () => {
  const { session } = await startSyncSession();
  const fix = { ...OUT, accuracyM: 10, timestampMs: Date.now(), mocked: false };

  await saveCheckIn(session, STORE, fix, "");

  expect(session.storage.queue.entries).toEqual([]);
});
