import type { AttendanceType } from "@/api/generated";
import type { AccurateFix } from "@/features/location/fixes";
import type { UserSession } from "@/features/session/UserSession";
import { readWorkerRecords } from "@/features/workerData/workerRecords";
import { toTimestamp } from "@/lib/dates";

import { computeDuty, type Duty, getNextAttendanceType } from "./duty";

interface AttendanceCapture {
  type: AttendanceType;
  /** Only a clock-out may have none. */
  fix: AccurateFix | null;
  selfieUrl: string | null;
}

/** The counterpart of `useDuty` for code outside React. */
export function readDuty({
  storage,
  profileState,
}: Pick<UserSession, "storage" | "profileState">): Duty {
  const { snapshot } = storage.cache.state.getState();
  const { timezone } = profileState.getState().organisation;
  const events = readWorkerRecords({ storage, profileState }).attendanceEvents;
  return computeDuty({ events, corrections: snapshot?.corrections ?? [] }, timezone, Date.now());
}

/** Saves the event on the phone and returns its time, or null if the duty state forbids `type`. */
export async function saveAttendanceEvent(
  session: UserSession,
  { type, fix, selfieUrl }: AttendanceCapture,
): Promise<string | null> {
  const duty = readDuty(session);
  if (type !== getNextAttendanceType(duty)) return null;

  // If the phone's clock was set back, a clock-out before the clock-in would not end the shift.
  const at = toTimestamp(Math.max(Date.now(), duty.status === "on_duty" ? duty.shift.startMs : 0));
  const payload = {
    id: session.device.system.createUuid(),
    type,
    at,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    locationMocked: fix?.mocked ?? null,
    selfieUrl,
  };
  await session.sync.saveRecord(
    { kind: "attendance", payload },
    { photoUrls: selfieUrl ? [selfieUrl] : [] },
  );
  return at;
}
