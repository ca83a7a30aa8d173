import type {
  AttendanceEvent,
  CaptureInput,
  RouteSkipInput,
  SurveyResponseInput,
  Visit,
  VisitInput,
} from "@/api/generated";
import type { SyncContext } from "@/features/sync/syncContext";
import { getLocalDate, toEpochMs } from "@/lib/dates";
import type { QueuedRecord, QueueEntry } from "@/storage/queueEntry";

export type LocalAttendanceEvent = Pick<AttendanceEvent, "id" | "type" | "date" | "at">;

export type LocalVisit = Pick<
  Visit,
  | "id"
  | "storeId"
  | "date"
  | "status"
  | "checkInAt"
  | "requiredFormIds"
  | "checkOutAt"
  | "cancelledAt"
  | "cancelReason"
>;

/** What the worker has done, whether or not the server knows yet. The server's records come first. */
export interface WorkerRecords {
  attendanceEvents: LocalAttendanceEvent[];
  skips: RouteSkipInput[];
  visits: LocalVisit[];
  /** The current save of each visit and form. */
  captures: CaptureInput[];
  /** The current save of each visit and survey. */
  responses: SurveyResponseInput[];
}

const NO_RECORDS: WorkerRecords = {
  attendanceEvents: [],
  skips: [],
  visits: [],
  captures: [],
  responses: [],
};

function addIfAbsent<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return items.some((item) => item.id === newItem.id) ? items : [...items, newItem];
}

function addLatestSave<Save extends CaptureInput | SurveyResponseInput>(
  saves: Save[],
  newSave: Save,
  definitionKey: keyof Save,
): Save[] {
  const previousSave = saves.find(
    (save) => save.visitId === newSave.visitId && save[definitionKey] === newSave[definitionKey],
  );
  if (previousSave && toEpochMs(previousSave.createdAt) > toEpochMs(newSave.createdAt))
    return saves;
  return [...saves.filter((save) => save !== previousSave), newSave];
}

function buildOpenVisit(
  { id, storeId, checkInAt, requiredFormIds }: VisitInput,
  timeZone: string,
): LocalVisit {
  return {
    id,
    storeId,
    checkInAt,
    date: getLocalDate(checkInAt, timeZone),
    status: "in_progress",
    requiredFormIds: requiredFormIds ?? [],
    checkOutAt: null,
    cancelledAt: null,
    cancelReason: null,
  };
}

function closeVisit(
  visits: LocalVisit[],
  visitId: string,
  changes: Partial<LocalVisit>,
): LocalVisit[] {
  return visits.map((visit) =>
    visit.id === visitId && visit.status === "in_progress" ? { ...visit, ...changes } : visit,
  );
}

function computeChanges(
  records: WorkerRecords,
  record: QueuedRecord,
  timeZone: string,
): Partial<WorkerRecords> {
  const { attendanceEvents, skips, visits, captures, responses } = records;
  switch (record.kind) {
    case "attendance": {
      const event = { ...record.payload, date: getLocalDate(record.payload.at, timeZone) };
      return { attendanceEvents: addIfAbsent(attendanceEvents, event) };
    }
    case "skip":
      return { skips: addIfAbsent(skips, record.payload) };
    case "checkIn":
      return { visits: addIfAbsent(visits, buildOpenVisit(record.payload, timeZone)) };
    case "capture":
      return { captures: addLatestSave(captures, record.payload, "formId") };
    case "response":
      return { responses: addLatestSave(responses, record.payload, "surveyId") };
    case "captureDeletion":
      return { captures: captures.filter((capture) => capture.id !== record.captureId) };
    case "checkOut":
      return {
        visits: closeVisit(visits, record.visitId, { status: "completed", ...record.payload }),
      };
    case "cancellation": {
      const { cancelledAt, reason: cancelReason } = record.payload;
      return {
        visits: closeVisit(visits, record.visitId, {
          status: "cancelled",
          cancelledAt,
          cancelReason,
        }),
      };
    }
    case "photo":
    case "ping":
      return {};
  }
}

/** Replays the queue over the snapshot. Replaying a record that it contains changes nothing. */
export function mergeWorkerRecords(
  snapshot: WorkerRecords | undefined,
  entries: QueueEntry[],
  timeZone: string,
): WorkerRecords {
  let records = snapshot ?? NO_RECORDS;
  for (const { record } of entries.filter((entry) => entry.syncState !== "dismissed")) {
    records = { ...records, ...computeChanges(records, record, timeZone) };
  }
  return records;
}

/** The counterpart of `useWorkerRecords` for code outside React. */
export function readWorkerRecords({
  storage,
  profileState,
}: Pick<SyncContext, "storage" | "profileState">): WorkerRecords {
  const { snapshot } = storage.cache.state.getState();
  const { timezone } = profileState.getState().organisation;
  return mergeWorkerRecords(snapshot, storage.queue.entries, timezone);
}
