import type { RouteSkipInput, Visit } from "@/api/generated";
import { buildRouteStop, buildTimestamp, buildVisit, STORE, TODAY } from "@test/factories";

import { computeDayRoute } from "./dayRoute";

const ROUTES = {
  routeStartDate: "2026-03-16",
  routeEndDate: "2026-03-17",
  routeStops: [
    buildRouteStop({ seq: 2, storeId: "second-store" }),
    buildRouteStop({ seq: 1 }),
    buildRouteStop({ date: "2026-03-17" }),
  ],
};
const SKIP = { id: "skip", date: TODAY, storeId: STORE.id, reason: "Store closed" };
const NO_RECORDS = { visits: [], skips: [] };

function computeRoute(visits: Visit[], skips: RouteSkipInput[] = []) {
  return computeDayRoute(TODAY, ROUTES, { visits, skips });
}

test("lists the date's stops in sequence", () => {
  expect(computeRoute([]).stops).toMatchObject([
    { seq: 1, status: "pending" },
    { seq: 2, status: "pending" },
  ]);
});

test.each([
  ["in_progress", "in_progress"],
  ["completed", "visited"],
  ["cancelled", "skipped"],
] as const)("a visit that is %s makes its stop %s", (status, expected) => {
  expect(computeRoute([buildVisit({ status })]).stops[0].status).toBe(expected);
});

test("a skip gives its stop the reason", () => {
  expect(computeRoute([], [SKIP]).stops[0]).toMatchObject({
    status: "skipped",
    skipReason: "Store closed",
  });
});

test("a later completed visit makes a skipped stop visited", () => {
  const visits = [
    buildVisit({ status: "cancelled", cancelReason: "Entry refused" }),
    buildVisit({ status: "completed", checkInAt: buildTimestamp("15:00") }),
  ];

  expect(computeRoute(visits, [SKIP]).stops[0]).toMatchObject({
    status: "visited",
    skipReason: null,
  });
});

test("a repeat visit leaves its stop visited", () => {
  const visits = [
    buildVisit({ status: "completed" }),
    buildVisit({ checkInAt: buildTimestamp("15:00") }),
  ];

  expect(computeRoute(visits).stops[0].status).toBe("visited");
});

test("an unplanned visit does not count as progress", () => {
  expect(
    computeRoute([buildVisit({ storeId: "other-store", status: "completed" })]).visitedCount,
  ).toBe(0);
});

test("the next stop is the first pending one", () => {
  expect(computeRoute([], [SKIP]).nextStop?.seq).toBe(2);
});

test("an unplanned visit can be the open visit", () => {
  expect(computeRoute([buildVisit({ storeId: "other-store" })]).openVisit?.storeId).toBe(
    "other-store",
  );
});

test("a visit left open on an earlier date is not the open visit", () => {
  expect(computeRoute([buildVisit({ date: "2026-03-15" })]).openVisit).toBeUndefined();
});

test.each([
  ["2026-03-15", "expired"],
  ["2026-03-17", "current"],
  ["2026-03-18", "expired"],
])("on %s, routes cached for 16 and 17 March are %s", (date, expected) => {
  expect(computeDayRoute(date, ROUTES, NO_RECORDS).cacheStatus).toBe(expected);
});
