import type {
  ChainCoverage,
  PersonCoverage,
  RouteStop,
  VisitOutcome,
  VisitReport,
  VisitReportItem,
} from "@/api/generated";
import { getVisitOutcome, type StopOutcome } from "@/features/route/stopOutcome";

import { computePercent, groupItems, sortItems } from "../collections";
import { type ApiContext, createRouter } from "../context";
import { paginateItems } from "../pagination";
import { filterByQuery, filterRecords, getRow, listRequestedUsers } from "../scoping";
import { getCurrentDate, type State } from "../state";
import { listDates, listRouteStops } from "../workDays";

type Entry = StopOutcome & Pick<RouteStop, "date" | "userId" | "storeId">;

const OUTCOME_BY_STOP_STATUS = {
  visited: "visited",
  skipped: "unvisited",
  pending: "pending",
  in_progress: "pending",
} as const;

function buildItem(state: State, entry: Entry, outcome: VisitOutcome): VisitReportItem {
  const user = getRow(state.users, entry.userId);
  const store = getRow(state.stores, entry.storeId);
  const visit = entry.visitId ? getRow(state.visits, entry.visitId) : null;
  return {
    date: entry.date,
    userId: user.id,
    userName: user.name,
    userCode: user.code,
    storeId: store.id,
    storeName: store.name,
    storeCode: store.code,
    chain: store.chain,
    outcome,
    status: entry.status,
    reason: entry.skipReason,
    visitId: entry.visitId,
    checkInAt: visit?.checkInAt ?? null,
    checkOutAt: visit?.checkOutAt ?? null,
    distanceM: visit?.distanceM ?? null,
    far: visit?.far ?? false,
    farReason: visit?.farReason ?? null,
    locationMocked: visit?.locationMocked ?? false,
    clockSkewed: visit?.clockSkewed ?? false,
    syncedLate: visit?.syncedLate ?? false,
  };
}

/** Returns the requested stops, newest date first, followed by the unplanned visits. */
function listItems(context: ApiContext): VisitReportItem[] {
  const { state } = context.var;
  const today = getCurrentDate(state);
  const { startDate = today, endDate = today } = context.req.query();
  const users = listRequestedUsers(context);
  const stopItems = listDates(startDate, endDate < today ? endDate : today)
    .reverse()
    .flatMap((date) => users.flatMap((user) => listRouteStops(state, user, date)))
    .map((stop) => buildItem(state, stop, OUTCOME_BY_STOP_STATUS[stop.status]));
  const unplannedItems = filterRecords(context, state.visits)
    .filter((visit) => !visit.planned && visit.status === "completed")
    .map((visit) => buildItem(state, { ...visit, ...getVisitOutcome(visit) }, "unplanned"));
  return filterByQuery(context, [...stopItems, ...unplannedItems], ["chain"]);
}

function computeCoverage(items: VisitReportItem[]): Omit<ChainCoverage, "chain"> {
  function countItems(outcome: VisitOutcome): number {
    return items.filter((item) => item.outcome === outcome).length;
  }
  const totalCount = items.length - countItems("unplanned");
  return {
    coveragePercent: computePercent(countItems("visited"), totalCount),
    totalCount,
    visitedCount: countItems("visited"),
    unvisitedCount: countItems("unvisited"),
    pendingCount: countItems("pending"),
    unplannedCount: countItems("unplanned"),
  };
}

export const visitReportRouter = createRouter();

visitReportRouter.get("/", (context) => {
  const items = listItems(context);
  const outcome = context.req.query("outcome");
  const listedItems = items.filter((item) =>
    outcome ? item.outcome === outcome : item.outcome !== "unplanned",
  );
  const report: VisitReport = { ...computeCoverage(items), ...paginateItems(context, listedItems) };
  return context.json(report);
});

visitReportRouter.get("/by-person", (context) => {
  const items = sortItems(listItems(context), (item) => item.userName);
  const rows = groupItems(items, (item) => item.userId).map((group): PersonCoverage => {
    const { userId, userName, userCode } = group[0];
    return { ...computeCoverage(group), userId, userName, userCode };
  });
  return context.json(paginateItems(context, rows));
});

visitReportRouter.get("/by-chain", (context) => {
  const items = sortItems(listItems(context), (item) => item.chain);
  const rows = groupItems(items, (item) => item.chain).map((group): ChainCoverage => ({
    ...computeCoverage(group),
    chain: group[0].chain,
  }));
  return context.json(paginateItems(context, rows));
});
