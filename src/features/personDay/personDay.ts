import type {
  Api,
  AttendanceCorrection,
  AttendanceEvent,
  Breach,
  LocationPing,
  RouteSkip,
  RouteStop,
  Visit,
} from "@/api/generated";
import { fetchAllPages } from "@/api/pagination";
import { computeShift, type Shift } from "@/features/attendance/duty";
import { getVisitProgress } from "@/features/visitDetail/visitProgress";
import type { CalendarDate } from "@/lib/dates";

export type NamedSkip = RouteSkip & { storeName: string };

/** Everything that was recorded for one person on one date. */
export interface PersonDay {
  userId: string;
  date: CalendarDate;
  /** With corrections applied. Null without a clock-in. */
  shift: Shift | null;
  events: AttendanceEvent[];
  corrections: AttendanceCorrection[];
  visits: Visit[];
  skips: NamedSkip[];
  breaches: Breach[];
  pings: LocationPing[];
  stops: RouteStop[];
}

async function addStoreName(api: Api, skip: RouteSkip, stops: RouteStop[]): Promise<NamedSkip> {
  const storeName =
    stops.find((stop) => stop.storeId === skip.storeId)?.storeName ??
    (await api.getStore({ path: { id: skip.storeId } })).data.name;
  return { ...skip, storeName };
}

export async function fetchAttendance(
  api: Api,
  userId: string,
  date: CalendarDate,
  timeZone: string,
): Promise<Pick<PersonDay, "shift" | "events" | "corrections">> {
  const filter = { userId, startDate: date, endDate: date };
  const [events, corrections] = await Promise.all([
    fetchAllPages((page) => api.listAttendanceEvents({ query: { ...filter, ...page } })),
    fetchAllPages((page) => api.listAttendanceCorrections({ query: { ...filter, ...page } })),
  ]);
  return { events, corrections, shift: computeShift(date, { events, corrections }, timeZone) };
}

export async function fetchPersonDay(
  api: Api,
  userId: string,
  date: CalendarDate,
  timeZone: string,
): Promise<PersonDay> {
  const filter = { userId, startDate: date, endDate: date };
  const [attendance, visits, unnamedSkips, breaches, pings, stops] = await Promise.all([
    fetchAttendance(api, userId, date, timeZone),
    fetchAllPages((page) => api.listVisits({ query: { ...filter, ...page } })),
    fetchAllPages((page) => api.listRouteSkips({ query: { ...filter, ...page } })),
    fetchAllPages((page) => api.listBreaches({ query: { ...filter, ...page } })),
    fetchAllPages((page) => api.listPings({ query: { ...filter, ...page } })),
    fetchAllPages((page) => api.listRouteStops({ query: { userId, date, ...page } })),
  ]);
  const skips = await Promise.all(unnamedSkips.map((skip) => addStoreName(api, skip, stops)));
  return { userId, date, ...attendance, visits, skips, breaches, pings, stops };
}

/** Returns the end of `shift`, or `nowMs` while it is open. */
export function getDutyEndMs(shift: Shift, nowMs: number): number {
  return shift.clockedOut ? shift.endMs : Math.min(shift.endMs, nowMs);
}

export function isShiftOpen(shift: Shift, nowMs: number): boolean {
  return !shift.clockedOut && nowMs < shift.endMs;
}

export function isAutoClosed(shift: Shift, nowMs: number): boolean {
  return !shift.clockedOut && nowMs >= shift.endMs;
}

export function isAbsent({ date, shift, stops }: PersonDay, today: CalendarDate): boolean {
  return date < today && shift === null && stops.length > 0;
}

export function computeOnDutyMs(shift: Shift | null, nowMs: number): number {
  return shift ? Math.max(0, getDutyEndMs(shift, nowMs) - shift.startMs) : 0;
}

export function computeInStoresMs(visits: Visit[], today: CalendarDate, nowMs: number): number {
  return visits.reduce(
    (sum, visit) => sum + (getVisitProgress(visit, today, nowMs).durationMs ?? 0),
    0,
  );
}

/** Returns the stops that have neither a visit nor a "could not visit" in the timeline. */
export function listRemainingStops({ stops, visits, skips }: PersonDay): RouteStop[] {
  const handledStoreIds = new Set([...visits, ...skips].map((record) => record.storeId));
  return stops.filter((stop) => !handledStoreIds.has(stop.storeId));
}
