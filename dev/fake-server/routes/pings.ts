import type { PingBatch, PingBatchResult } from "@/api/generated";
import { getLocalDate } from "@/lib/dates";

import { sortItems } from "../collections";
import { createRouter } from "../context";
import { ApiError } from "../errors";
import { paginateItems } from "../pagination";
import { filterRecords, listVisibleUsers } from "../scoping";
import { getTeamMember } from "../team";
import { storePing } from "../tracking";

const MAX_BATCH_SIZE = 500;

export const pingRouter = createRouter();

pingRouter.post("/", async (context) => {
  const { state, caller } = context.var;
  const { pings, trackingMode } = await context.req.json<PingBatch>();
  if (pings.length > MAX_BATCH_SIZE) {
    throw new ApiError(422, "invalid_input", `pings: ${pings.length} exceeds ${MAX_BATCH_SIZE}`);
  }
  if (trackingMode) state.trackingModeByUserId.set(caller.id, trackingMode);
  const storedCount = pings.map((ping) => storePing(state, caller, ping)).filter(Boolean).length;
  const result: PingBatchResult = { storedCount, discardedCount: pings.length - storedCount };
  return context.json(result);
});

pingRouter.get("/", (context) => {
  const { pings, organisation } = context.var.state;
  const datedPings = sortItems(pings, (ping) => ping.at).map((ping) => ({
    ping,
    userId: ping.userId,
    date: getLocalDate(ping.at, organisation.timezone),
  }));
  const matchingPings = filterRecords(context, datedPings).map(({ ping }) => ping);
  return context.json(paginateItems(context, matchingPings));
});

pingRouter.get("/latest", (context) => {
  const members = sortItems(listVisibleUsers(context), (user) => user.name)
    .filter((user) => user.role === "worker" && user.active)
    .map((user) => getTeamMember(context.var.state, user));
  return context.json(paginateItems(context, members));
});
