import type { DeactivationCheck, User, UserInput } from "@/api/generated";

import { requireRole } from "../authorization";
import { addCatalogueRoutes, requireUniqueValue } from "../catalogue";
import { createRouter } from "../context";
import { ApiError } from "../errors";
import { filterByQuery, getRow, listVisibleUsers } from "../scoping";
import type { State } from "../state";
import { getShift } from "../workDays";

function isActiveAdmin(user: User): boolean {
  return user.active && user.role === "admin";
}

function validateUser({ users }: State, user: User): void {
  requireUniqueValue(users, user, "email");
  requireUniqueValue(users, user, "code");
  if (!isActiveAdmin(user) && users.filter(isActiveAdmin).every(({ id }) => id === user.id)) {
    throw new ApiError(409, "last_admin", `id: ${user.id} is the last active admin`);
  }
  if (!user.supervisorId) return;
  const supervisor = getRow(users, user.supervisorId, "supervisorId");
  if (supervisor.id === user.id || supervisor.role === "worker") {
    throw new ApiError(422, "invalid_supervisor", `supervisorId: ${supervisor.id} is not eligible`);
  }
}

export const userRouter = createRouter();

addCatalogueRoutes<User, UserInput>(userRouter, {
  getTable: (state) => state.users,
  listVisibleRows: listVisibleUsers,
  getSearchTexts: (user) => [user.name, user.email, user.code],
  filterRows(context, users) {
    const canSupervise = context.req.query("canSupervise");
    return filterByQuery(context, users, ["role"]).filter(
      ({ role }) => canSupervise === undefined || canSupervise === String(role !== "worker"),
    );
  },
  buildRow({ password, ...values }, state) {
    const user: User = {
      role: "worker",
      zoneId: null,
      supervisorId: null,
      invitationPending: true,
      ...values,
      code: values.code || null,
      email: values.email.trim().toLowerCase(),
    };
    validateUser(state, user);
    if (!password) return user;
    state.passwordByUserId.set(user.id, password);
    return { ...user, invitationPending: false };
  },
});

userRouter.get("/:id/deactivation-check", requireRole("admin"), (context) => {
  const { state } = context.var;
  const user = getRow(state.users, context.req.param("id"));
  const lastDate = state.attendanceEvents.findLast((event) => event.userId === user.id)?.date;
  const directReports = state.users.filter((row) => row.supervisorId === user.id && row.active);
  return context.json({
    openWorkDate: lastDate && !getShift(state, user, lastDate).clockOutAt ? lastDate : null,
    directReportCount: directReports.length,
  } satisfies DeactivationCheck);
});

userRouter.post("/:id/invitation", requireRole("admin"), (context) => {
  const user = getRow(context.var.state.users, context.req.param("id"));
  if (!user.invitationPending || !user.active) {
    throw new ApiError(409, "invitation_not_pending", `id: ${user.id} has no pending invitation`);
  }
  return context.body(null, 204);
});
