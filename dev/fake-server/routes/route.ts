import type { RouteSkipInput, StopEstimatePage } from "@/api/generated";
import { estimatePendingStops } from "@/features/route/estimates";
import { toTimestamp } from "@/lib/dates";

import { createRouter } from "../context";
import { paginateItems } from "../pagination";
import { createRecordOnce } from "../records";
import { filterRecords, getRow, listRequestedUsers, listVisibleUsers } from "../scoping";
import { getCurrentDate, getCurrentTimeMs } from "../state";
import { listDates, listRouteStops } from "../workDays";

export const routeRouter = createRouter();

routeRouter.get("/", (context) => {
  const { state } = context.var;
  const { date: startDate = getCurrentDate(state), endDate = startDate } = context.req.query();
  const users = listRequestedUsers(context);
  const stops = listDates(startDate, endDate).flatMap((date) =>
    users.flatMap((user) => listRouteStops(state, user, date)),
  );
  return context.json(paginateItems(context, stops));
});

routeRouter.get("/eta", (context) => {
  const { state, caller } = context.var;
  const { date = getCurrentDate(state), userId = caller.id, lat, lng } = context.req.query();
  const user = getRow(listVisibleUsers(context), userId, "userId");
  const stops = listRouteStops(state, user, date);
  const origin = lat && lng ? { lat: Number(lat), lng: Number(lng) } : null;
  const items = estimatePendingStops(origin, stops, state.organisation.averageSpeedKmh);
  return context.json({ items, nextCursor: null } satisfies StopEstimatePage);
});

routeRouter.get("/skips", (context) =>
  context.json(paginateItems(context, filterRecords(context, context.var.state.skips))),
);

routeRouter.post("/skips", async (context) => {
  const { state, caller } = context.var;
  const input = await context.req.json<RouteSkipInput>();
  const { record, status } = createRecordOnce(context, state.skips, input, () => ({
    ...input,
    storeId: getRow(state.stores, input.storeId, "storeId").id,
    userId: caller.id,
    serverAt: toTimestamp(getCurrentTimeMs(state)),
  }));
  return context.json(record, status);
});
