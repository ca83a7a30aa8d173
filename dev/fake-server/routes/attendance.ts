import type { AttendanceCorrectionInput, AttendanceEventInput, User } from "@/api/generated";
import { type CalendarDate, toTimestamp } from "@/lib/dates";

import { buildAttendanceEvent, validateCorrection } from "../attendance";
import { requireRole } from "../authorization";
import { sortItems } from "../collections";
import { createRouter } from "../context";
import { ApiError } from "../errors";
import { paginateItems } from "../pagination";
import { assessUploadTiming, createRecordOnce } from "../records";
import { filterRecords, getRow, listVisibleUsers } from "../scoping";
import { getCurrentTimeMs, type State } from "../state";
import { getTeamMember, publishEvent } from "../team";
import { closeBreach } from "../tracking";
import { getShift } from "../workDays";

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
    buildAttendanceEvent(state, caller, input, assessUploadTiming(context, input.at)),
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
      serverAt: toTimestamp(getCurrentTimeMs(state)),
    };
  });
  if (status === 201) applyAttendanceChange(state, user, record.date);
  return context.json(record, status);
});
