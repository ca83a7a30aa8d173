import { useQuery } from "@tanstack/react-query";

import type { Api, BreachPage } from "@/api/generated";
import { fetchAllPages, type PageQuery } from "@/api/pagination";
import { BREACHES_QUERY_KEY } from "@/features/live/queryKeys";
import { type PagedQuery, usePagedQuery } from "@/features/queries/usePagedQuery";
import { useApi, useProfile } from "@/features/session/useSession";

/** Pages through the closed breaches. The first page starts with all the open ones. */
async function fetchBreachPage(api: Api, pageQuery: PageQuery): Promise<{ data: BreachPage }> {
  const closedRequest = api.listBreaches({ query: { ...pageQuery, state: "closed" } });
  if (pageQuery.cursor !== null) return closedRequest;

  const [{ data: closedPage }, openBreaches] = await Promise.all([
    closedRequest,
    fetchAllPages((page) => api.listBreaches({ query: { ...page, state: "open" } })),
  ]);
  // A breach that closes between the two requests is in both replies.
  const closedIds = new Set(closedPage.items.map((breach) => breach.id));
  const items = [...openBreaches.filter(({ id }) => !closedIds.has(id)), ...closedPage.items];
  return { data: { ...closedPage, items } };
}

export function useBreaches(): PagedQuery<BreachPage> {
  const api = useApi();
  return usePagedQuery([...BREACHES_QUERY_KEY, "list"], (page) => fetchBreachPage(api, page));
}

/** Returns 0 for a worker, and until the count has loaded. */
export function useOpenBreachCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...BREACHES_QUERY_KEY, "count"],
    queryFn: async () => (await api.countOpenBreaches()).data.openCount,
    enabled: useProfile().user.role !== "worker",
  });
  return data ?? 0;
}
