import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { OrganisationSummary } from "@/api/generated";
import { useApi } from "@/features/session/useSession";

export function useOrganisationSummary(): UseQueryResult<OrganisationSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ["organisationSummary"],
    queryFn: async () => (await api.getOrganisationSummary()).data,
  });
}
