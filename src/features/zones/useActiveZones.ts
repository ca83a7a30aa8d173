import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Zone } from "@/api/generated";
import { fetchAllPages } from "@/api/pagination";
import { useApi } from "@/features/session/useSession";

export function useActiveZones(): UseQueryResult<Zone[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["zones", "active"],
    queryFn: () =>
      fetchAllPages((pageQuery) => api.listZones({ query: { ...pageQuery, active: true } })),
  });
}
