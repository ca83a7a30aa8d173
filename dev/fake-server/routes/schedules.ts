import { randomUUID } from "node:crypto";

import type { Schedule, ScheduleInput, SchedulePatch } from "@/api/generated";

import { requireRole } from "../authorization";
import { matchesSearch } from "../catalogue";
import { sortItems } from "../collections";
import { createRouter } from "../context";
import { paginateItems } from "../pagination";
import { filterByUsers, getRow, getVisibleRecord, listRequestedUsers } from "../scoping";
import type { State } from "../state";

function buildSchedule(state: State, id: string, input: ScheduleInput): Schedule {
  input.storeIds.forEach((storeId) => getRow(state.stores, storeId, "storeIds"));
  const userName = getRow(state.users, input.userId, "userId").name;
  return { id, validTo: null, ...input, userName };
}

export const scheduleRouter = createRouter();

scheduleRouter.get("/", (context) => {
  const schedules = filterByUsers(context.var.state.schedules, listRequestedUsers(context)).filter(
    (schedule) => matchesSearch([schedule.userName], context.req.query("search")),
  );
  const sortedSchedules = sortItems(schedules, (schedule) => schedule.userName);
  return context.json(paginateItems(context, sortedSchedules));
});

scheduleRouter.post("/", requireRole("admin"), async (context) => {
  const { state } = context.var;
  const input = await context.req.json<ScheduleInput>();
  const schedule = buildSchedule(state, input.id ?? randomUUID(), input);
  const storedSchedule = state.schedules.find(({ id }) => id === schedule.id);
  if (storedSchedule) return context.json(Object.assign(storedSchedule, schedule));
  state.schedules.push(schedule);
  return context.json(schedule, 201);
});

scheduleRouter.get("/:id", (context) =>
  context.json(getVisibleRecord(context, context.var.state.schedules, context.req.param("id"))),
);

scheduleRouter.patch("/:id", requireRole("admin"), async (context) => {
  const { state } = context.var;
  const schedule = getRow(state.schedules, context.req.param("id"));
  const input = { ...schedule, ...(await context.req.json<SchedulePatch>()) };
  return context.json(Object.assign(schedule, buildSchedule(state, schedule.id, input)));
});

scheduleRouter.delete("/:id", requireRole("admin"), (context) => {
  const { schedules } = context.var.state;
  schedules.splice(schedules.indexOf(getRow(schedules, context.req.param("id"))), 1);
  return context.body(null, 204);
});
