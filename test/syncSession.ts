import { listUnsentRecords } from "@/features/sync/unsentRecords";
import { mergeWorkerRecords } from "@/features/workerData/workerRecords";

import { flushPendingWork } from "./advanceTime";
import { FORM, TIME_ZONE } from "./factories";
import { startSession } from "./startSession";
import { createTestServer } from "./testServer";

/** Signs the worker in to a server that accepts the records of `factories/queuedRecords`. */
export function startSyncSession(data = {}) {
  return startSession({ server: createTestServer({ forms: [FORM], ...data }) });
}

export async function saveRecords(session, records) {
  for (const record of records) await session.sync.saveRecord(record);
  await flushPendingWork();
}

export function getSyncStates(session) {
  return session.storage.queue.entries.map((entry) => entry.syncState);
}

export function countUnsentRecords(session) {
  return listUnsentRecords(session.storage.queue.entries).length;
}

export function getWorkerRecords({ storage }) {
  return mergeWorkerRecords(
    storage.cache.state.getState().snapshot,
    storage.queue.entries,
    TIME_ZONE,
  );
}
