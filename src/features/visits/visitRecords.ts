import type { Store } from "@/api/generated";
import type { LocationFix } from "@/device/location";
import type { UserSession } from "@/features/session/UserSession";
import { type LocalVisit, readWorkerRecords } from "@/features/workerData/workerRecords";
import { type CalendarDate, getLocalDate, toTimestamp } from "@/lib/dates";
import { logError } from "@/lib/errorLog";
import type { FieldRecord } from "@/storage/queueEntry";

import { countReasonCharacters, measureProximity, MIN_FAR_REASON_LENGTH } from "./checkInRules";

function getToday(session: UserSession): CalendarDate {
  return getLocalDate(Date.now(), session.profileState.getState().organisation.timezone);
}

/** Reads storage rather than a rendered value, which can be one tap behind. */
export function listOpenVisits(session: UserSession): LocalVisit[] {
  const today = getToday(session);
  return readWorkerRecords(session).visits.filter(
    (visit) => visit.status === "in_progress" && visit.date === today,
  );
}

/** Saves nothing and returns false if a visit is still open, or a far check-in lacks its reason. */
export async function saveCheckIn(
  session: UserSession,
  store: Store,
  fix: LocationFix,
  farReason: string,
): Promise<boolean> {
  if (listOpenVisits(session).length > 0) return false;
  // `fix` may be newer than the form's validation, and the server's refusal could not be corrected.
  const { far } = measureProximity(fix, store);
  if (far && countReasonCharacters(farReason) < MIN_FAR_REASON_LENGTH) return false;

  const forms = session.storage.cache.state.getState().forms?.items ?? [];
  const payload = {
    id: session.device.system.createUuid(),
    storeId: store.id,
    storeVersion: store.version,
    checkInAt: toTimestamp(Date.now()),
    checkInLat: fix.lat,
    checkInLng: fix.lng,
    checkInAccuracyM: fix.accuracyM,
    locationMocked: fix.mocked,
    farReason: far ? farReason.trim() : null,
    requiredFormIds: forms.filter((form) => form.active && form.required).map((form) => form.id),
  };
  await session.sync.saveRecord({ kind: "checkIn", payload }, { subject: store.name });
  return true;
}

async function closeVisit(
  session: UserSession,
  store: Store,
  record: Extract<FieldRecord, { kind: "checkOut" | "cancellation" }>,
): Promise<void> {
  const visit = readWorkerRecords(session).visits.find(({ id }) => id === record.visitId);
  if (visit && visit.status !== "in_progress") return;
  await session.sync.saveRecord(record, { subject: store.name });
  // This also drops the drafts of visits left open on earlier days, which no screen can reach.
  const openVisitIds = listOpenVisits(session).map(({ id }) => id);
  await session.storage.drafts.deleteDraftsExcept(openVisitIds).catch(logError);
}

export function saveCheckOut(session: UserSession, store: Store, visitId: string): Promise<void> {
  const payload = { checkOutAt: toTimestamp(Date.now()) };
  return closeVisit(session, store, { kind: "checkOut", visitId, payload });
}

/** Records "Could not visit" after the check-in. Saved answers stay. */
export function saveCancellation(
  session: UserSession,
  store: Store,
  visitId: string,
  reason: string,
): Promise<void> {
  const payload = { cancelledAt: toTimestamp(Date.now()), reason: reason.trim() };
  return closeVisit(session, store, { kind: "cancellation", visitId, payload });
}

/** Records "Could not visit" without a check-in. */
export function saveSkip(session: UserSession, store: Store, reason: string): Promise<void> {
  const payload = {
    id: session.device.system.createUuid(),
    date: getToday(session),
    storeId: store.id,
    reason: reason.trim(),
  };
  return session.sync.saveRecord({ kind: "skip", payload }, { subject: store.name });
}
