import type { QueryKey } from "@tanstack/react-query";

import type { CalendarDate } from "@/lib/dates";

/** Every query under this prefix is kept current by the stream, or by polling while it is down. */
export const LIVE_QUERY_KEY = ["live"];
export const TEAM_QUERY_KEY = [...LIVE_QUERY_KEY, "team"];
export const BREACHES_QUERY_KEY = [...LIVE_QUERY_KEY, "breaches"];

export function buildPersonDayQueryKey(userId: string, date: CalendarDate): QueryKey {
  return [...LIVE_QUERY_KEY, "personDay", userId, date];
}

export function buildVisitQueryKey(visitId: string): QueryKey {
  return [...LIVE_QUERY_KEY, "visit", visitId];
}
