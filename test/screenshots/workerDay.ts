import { randomUUID } from "node:crypto";

import type { Api, RouteStop } from "@/api/generated";

import { buildTimestamp } from "./support";

const ROMA_POSITION = { lat: 19.4165, lng: -99.166, accuracyM: 10 };
const MORNING_VISIT_TIMES = [
  ["09:10", "09:48"],
  ["10:02", "10:41"],
  ["10:58", "11:31"],
];

export const OUTSIDE_DEMO_ZONE = { lat: 19.431, lng: -99.166 };

export function recordClockIn(api: Api) {
  const at = buildTimestamp("08:56");
  return api.createAttendanceEvent({
    body: { id: randomUUID(), type: "clock_in", at, ...ROMA_POSITION },
  });
}

/** Without `endTime`, the visit stays open. */
export async function recordVisit(api: Api, stop: RouteStop, startTime: string, endTime?: string) {
  const id = randomUUID();
  await api.createVisit({
    body: {
      id,
      storeId: stop.storeId,
      checkInAt: buildTimestamp(startTime),
      checkInLat: stop.lat,
      checkInLng: stop.lng,
      requiredFormIds: [],
    },
  });
  if (endTime) {
    await api.checkOutVisit({ path: { id }, body: { checkOutAt: buildTimestamp(endTime) } });
  }
}

export function recordSkip(api: Api, { date, storeId }: RouteStop) {
  const reason = "Cerrada por inventario";
  return api.createRouteSkip({ body: { id: randomUUID(), date, storeId, reason } });
}

/** Clocks the demo worker in and completes three visits. Returns the stops that remain. */
export async function recordMorning(api: Api) {
  await recordClockIn(api);
  const stops = (await api.listRouteStops()).data.items;
  for (const [index, [startTime, endTime]] of MORNING_VISIT_TIMES.entries()) {
    await recordVisit(api, stops[index], startTime, endTime);
  }
  return stops.slice(MORNING_VISIT_TIMES.length);
}
