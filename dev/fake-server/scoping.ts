import type { User } from "@/api/generated";
import type { CalendarDate } from "@/lib/dates";

import type { ApiContext } from "./context";
import { ApiError } from "./errors";

/** Returns the row, or throws `not_found` naming `parameter`. */
export function getRow<Row extends { id: string }>(rows: Row[], id: string, parameter = "id"): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row)
    throw new ApiError(404, "not_found", `${parameter}: no row has id ${id}`, { parameter });
  return row;
}

export function canReadUser(caller: User, user: User): boolean {
  return caller.role === "admin" || user.id === caller.id || user.supervisorId === caller.id;
}

export function listVisibleUsers(context: ApiContext): User[] {
  const { state, caller } = context.var;
  return state.users.filter((user) => canReadUser(caller, user));
}

/** Returns the visible users, or only the one that the `userId` query parameter names. */
export function listRequestedUsers(context: ApiContext): User[] {
  const users = listVisibleUsers(context);
  const userId = context.req.query("userId");
  return userId ? [getRow(users, userId, "userId")] : users;
}

export function filterByUsers<Row extends { userId: string }>(rows: Row[], users: User[]): Row[] {
  const userIds = new Set(users.map((user) => user.id));
  return rows.filter((row) => userIds.has(row.userId));
}

export function getVisibleRecord<Row extends { id: string; userId: string }>(
  context: ApiContext,
  rows: Row[],
  id: string,
  parameter?: string,
): Row {
  return getRow(filterByUsers(rows, listVisibleUsers(context)), id, parameter);
}

/** Applies the caller's scope and the `userId`, `startDate` and `endDate` query parameters. */
export function filterRecords<Row extends { userId: string; date: CalendarDate }>(
  context: ApiContext,
  rows: Row[],
): Row[] {
  const { startDate, endDate } = context.req.query();
  return filterByUsers(rows, listRequestedUsers(context)).filter(
    ({ date }) => date >= (startDate ?? date) && date <= (endDate ?? date),
  );
}

/** Keeps the rows whose `fieldNames` equal the query parameters of the same names, where given. */
export function filterByQuery<Row>(
  { req }: ApiContext,
  rows: Row[],
  fieldNames: (keyof Row & string)[],
): Row[] {
  const query = req.query();
  return rows.filter((row) =>
    fieldNames.every((name) => query[name] === undefined || query[name] === String(row[name])),
  );
}
