import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAllPages } from "@/api/pagination";
import { useApi } from "@/features/session/useSession";

export function useChains(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["stores", "chains"],
    queryFn: () => fetchAllPages((query) => api.listChains({ query })),
  });
}
