import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { LiveEvent, TeamMember } from "@/api/generated";
import { logUnexpectedError } from "@/api/RequestError";
import type { Unsubscribe } from "@/device/types";
import type { UserSession } from "@/features/session/UserSession";
import { MINUTE_MS, SECOND_MS } from "@/lib/dates";

import { mergeEvent } from "./mergeEvent";
import {
  BREACHES_QUERY_KEY,
  buildPersonDayQueryKey,
  buildVisitQueryKey,
  LIVE_QUERY_KEY,
  TEAM_QUERY_KEY,
} from "./queryKeys";

/** A large team sends many pings a second, and each merge sorts and clusters all of it. */
const MERGE_DELAY_MS = SECOND_MS;
const POLL_INTERVAL_MS = 30 * SECOND_MS;
/** Covers changes that have no event, such as a new day or an edited team. */
const LIVE_REFETCH_INTERVAL_MS = 3 * MINUTE_MS;

/**
 * A fetch in flight may predate the change, so it is awaited and followed by another. A burst of
 * calls shares that second fetch.
 */
async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({ queryKey, fetchStatus: "fetching" }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false, throwOnError: true });
}

function listChangedQueryKeys(event: LiveEvent): QueryKey[] {
  const queryKeys = [buildPersonDayQueryKey(event.userId, event.date)];
  if (event.type === "breach") queryKeys.push(BREACHES_QUERY_KEY);
  if ("visitId" in event) queryKeys.push(buildVisitQueryKey(event.visitId));
  return queryKeys;
}

/** Keeps the queries under `LIVE_QUERY_KEY` current. Returns the function that stops it. */
export function startQueryUpdates({ live, queryClient, device }: UserSession): Unsubscribe {
  const pendingEvents: LiveEvent[] = [];
  let mergeTimer: ReturnType<typeof setTimeout> | undefined;
  let nextRefetchMs = 0;

  function mergePendingEvents(): void {
    const events = pendingEvents.splice(0);
    queryClient.setQueryData<TeamMember[]>(
      TEAM_QUERY_KEY,
      (members) => members && events.reduce(mergeEvent, members),
    );
  }

  function startRefresh(queryKey: QueryKey): void {
    refreshQueries(queryClient, queryKey).catch((error: unknown) => {
      nextRefetchMs = 0;
      logUnexpectedError(error);
    });
  }

  function refreshAllQueries(): void {
    nextRefetchMs = Date.now() + LIVE_REFETCH_INTERVAL_MS;
    startRefresh(LIVE_QUERY_KEY);
  }

  const pollTimer = setInterval(() => {
    const isDue = live.state.getState().mode !== "live" || Date.now() >= nextRefetchMs;
    if (isDue && device.system.isInForeground()) refreshAllQueries();
  }, POLL_INTERVAL_MS);

  const subscriptions = [
    () => clearInterval(pollTimer),
    () => clearTimeout(mergeTimer),
    live.state.subscribe(({ mode }) => {
      if (mode === "live") refreshAllQueries();
    }),
    live.subscribeToEvents((event) => {
      if (pendingEvents.length === 0) mergeTimer = setTimeout(mergePendingEvents, MERGE_DELAY_MS);
      pendingEvents.push(event);
      listChangedQueryKeys(event).forEach(startRefresh);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
