import type {
  AttendanceCorrectionInput,
  AttendanceEvent,
  AttendanceEventInput,
  User,
} from "@/api/generated";
import { isLateClockIn } from "@/features/attendance/lateFlag";
import { MAX_ACCURACY_M } from "@/features/location/fixes";
import { getLocalDate, toEpochMs, toTimestamp } from "@/lib/dates";

import { ApiError } from "./errors";
import { isInAssignedZone, type UploadTiming } from "./records";
import { getCurrentTimeMs, type State } from "./state";
import { getShift } from "./workDays";

export function buildAttendanceEvent(
  state: State,
  user: User,
  input: AttendanceEventInput,
  timing: UploadTiming,
): AttendanceEvent {
  const { lat = null, lng = null, accuracyM = null } = input;
  const accurate =
    lat !== null && lng !== null && accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
  const date = getLocalDate(input.at, state.organisation.timezone);
  const event: AttendanceEvent = {
    selfieUrl: null,
    locationMocked: null,
    ...input,
    ...timing,
    userId: user.id,
    date,
    at: toTimestamp(input.at),
    serverAt: toTimestamp(getCurrentTimeMs(state)),
    lat,
    lng,
    accuracyM,
    inZone: accurate ? isInAssignedZone(state, user, { lat, lng }) : null,
    late: input.type === "clock_in" && isLateClockIn(input.at, state.organisation),
  };
  if (event.type === "clock_in") validateClockIn(state, user, event);
  return event;
}

function validateClockIn(state: State, user: User, { date, inZone }: AttendanceEvent): void {
  if (inZone === null) {
    const message = `type clock_in needs lat, lng and an accuracyM of at most ${MAX_ACCURACY_M}`;
    throw new ApiError(422, "invalid_input", message);
  }
  const { clockIn } = getShift(state, user, date);
  if (clockIn) {
    const message = `at: ${date} already has the clock-in ${clockIn.id}`;
    throw new ApiError(409, "already_clocked_in", message, { clockInAt: clockIn.at });
  }
}

function rejectCorrection(parameter: string, problem: string): never {
  throw new ApiError(422, "invalid_correction", `${parameter}: ${problem}`, { parameter, problem });
}

export function validateCorrection(
  state: State,
  user: User,
  input: AttendanceCorrectionInput,
): void {
  for (const parameter of ["clockInAt", "clockOutAt"] as const) {
    if (toEpochMs(input[parameter] ?? 0) > getCurrentTimeMs(state))
      rejectCorrection(parameter, "in_future");
  }
  const shift = getShift(state, user, input.date);
  const clockInAt = input.clockInAt ?? shift.clockInAt;
  const clockOutAt = input.clockOutAt ?? shift.clockOutAt;
  if (!clockInAt) rejectCorrection("clockInAt", "clock_in_missing");
  if (clockOutAt && toEpochMs(clockOutAt) < toEpochMs(clockInAt)) {
    rejectCorrection(input.clockOutAt ? "clockOutAt" : "clockInAt", "wrong_order");
  }
}
