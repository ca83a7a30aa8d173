import type {
  AttendanceCorrectionInput,
  AttendanceEvent,
  AttendanceEventInput,
  User,
} from "@/api/generated";
import {
  type CalendarDate,
  getEpochMsAt,
  getLocalDate,
  MINUTE_MS,
  toEpochMs,
  toTimestamp,
} from "@/lib/dates";

import { requireRole } from "../authorization";
import { type ApiContext, createRouter } from "../context";
import { ApiError } from "../errors";
import { paginateItems, sortItems } from "../pagination";
import { assessUploadTiming, createRecordOnce, isInAssignedZone } from "../records";
import { filterRecords, getRow, listVisibleUsers } from "../scoping";
import type { State } from "../state";
import { getTeamMember, publishEvent } from "../team";
import { closeBreach } from "../tracking";
import { getShift } from "../workDays";

const MAX_ACCURACY_M = 100;

function buildEvent(context: ApiContext, input: AttendanceEventInput): AttendanceEvent {
  const { state, caller } = context.var;
  const { timezone, workdayStart, lateToleranceMin } = state.organisation;
  const { lat = null, lng = null, accuracyM = null } = input;
  const accurate =
    lat !== null && lng !== null && accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
  const date = getLocalDate(input.at, timezone);
  const lateAfterMs = getEpochMsAt(date, workdayStart, timezone) + lateToleranceMin * MINUTE_MS;
  const event: AttendanceEvent = {
    selfieUrl: null,
    locationMocked: null,
    ...input,
    ...assessUploadTiming(context, input.at),
    userId: caller.id,
    date,
    at: toTimestamp(input.at),
    serverAt: toTimestamp(Date.now()),
    lat,
    lng,
    accuracyM,
    inZone: accurate ? isInAssignedZone(state, caller, { lat, lng }) : null,
    late: input.type === "clock_in" && toEpochMs(input.at) > lateAfterMs,
  };
  if (event.type === "clock_in") validateClockIn(state, caller, event);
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

function validateCorrection(state: State, user: User, input: AttendanceCorrectionInput): void {
  for (const parameter of ["clockInAt", "clockOutAt"] as const) {
    if (toEpochMs(input[parameter] ?? 0) > Date.now()) rejectCorrection(parameter, "in_future");
  }
  const shift = getShift(state, user, input.date);
  const clockInAt = input.clockInAt ?? shift.clockInAt;
  const clockOutAt = input.clockOutAt ?? shift.clockOutAt;
  if (!clockInAt) rejectCorrection("clockInAt", "clock_in_missing");
  if (clockOutAt && toEpochMs(clockOutAt) < toEpochMs(clockInAt)) {
    rejectCorrection(input.clockOutAt ? "clockOutAt" : "clockInAt", "wrong_order");
  }
}

function applyAttendanceChange(state: State, user: User, date: CalendarDate): void {
  const { clockOutAt } = getShift(state, user, date);
  if (clockOutAt) closeBreach(state, user, date, clockOutAt);
  const member = getTeamMember(state, user);
  publishEvent(state, { type: "attendance", userId: user.id, date, member });
}

export const attendanceRouter = createRouter();

attendanceRouter.get("/", (context) => {
  const events = sortItems(context.var.state.attendanceEvents, (event) => event.at);
  return context.json(paginateItems(context, filterRecords(context, events)));
});

attendanceRouter.post("/", async (context) => {
  const { state, caller } = context.var;
  const input = await context.req.json<AttendanceEventInput>();
  const { record, status } = createRecordOnce(context, state.attendanceEvents, input, () =>
    buildEvent(context, input),
  );
  if (status === 201) applyAttendanceChange(state, caller, record.date);
  return context.json(record, status);
});

attendanceRouter.get("/corrections", (context) =>
  context.json(paginateItems(context, filterRecords(context, context.var.state.corrections))),
);

attendanceRouter.post("/corrections", requireRole("supervisor", "admin"), async (context) => {
  const { state, caller } = context.var;
  const input = await context.req.json<AttendanceCorrectionInput>();
  const user = getRow(listVisibleUsers(context), input.userId, "userId");
  if (user.id === caller.id && caller.role !== "admin") {
    throw new ApiError(403, "forbidden", "userId: a supervisor may not correct their own day");
  }
  const { record, status } = createRecordOnce(context, state.corrections, input, () => {
    validateCorrection(state, user, input);
    return {
      clockInAt: null,
      clockOutAt: null,
      ...input,
      authorId: caller.id,
      authorName: caller.name,
      serverAt: toTimestamp(Date.now()),
    };
  });
  if (status === 201) applyAttendanceChange(state, user, record.date);
  return context.json(record, status);
});
