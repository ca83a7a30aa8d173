import { useQuery } from "@tanstack/react-query";

import type { Api, Zone } from "@/api/generated";
import { LIVE_QUERY_KEY } from "@/features/live/queryKeys";
import { useApi } from "@/features/session/useSession";

export interface Person {
  name: string;
  /** The zone that is assigned now. Earlier assignments are not recorded. */
  zone: Zone | null;
}

async function fetchPerson(api: Api, userId: string): Promise<Person> {
  const { name, zoneId } = (await api.getUser({ path: { id: userId } })).data;
  const zone = zoneId ? (await api.getZone({ path: { id: zoneId } })).data : null;
  return { name, zone: zone?.active ? zone : null };
}

export function usePerson(userId: string): Person | undefined {
  const api = useApi();
  return useQuery({
    queryKey: [...LIVE_QUERY_KEY, "person", userId],
    queryFn: () => fetchPerson(api, userId),
  }).data;
}
