import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { LiveEvent, TeamMember } from "@/api/generated";
import { fetchAllPages } from "@/api/pagination";
import { mergeEvent } from "@/features/live/mergeEvent";
import { TEAM_QUERY_KEY } from "@/features/live/queryKeys";
import type { UserSession } from "@/features/session/UserSession";
import { useSession } from "@/features/session/useSession";

/** Events that arrive during the request may be newer than its reply, so they are merged again. */
async function fetchTeam({ api, live }: UserSession): Promise<TeamMember[]> {
  const concurrentEvents: LiveEvent[] = [];
  const unsubscribe = live.subscribeToEvents((event) => concurrentEvents.push(event));
  try {
    const members = await fetchAllPages((query) => api.listTeamMembers({ query }));
    return concurrentEvents.reduce(mergeEvent, members);
  } finally {
    unsubscribe();
  }
}

export function useTeam(): UseQueryResult<TeamMember[]> {
  const session = useSession();
  // A hidden map is not rendered again for every ping, and it refetches when it is shown.
  const subscribed = useIsFocused();
  return useQuery({ queryKey: TEAM_QUERY_KEY, queryFn: () => fetchTeam(session), subscribed });
}
