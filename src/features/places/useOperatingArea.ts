import { useQuery } from "@tanstack/react-query";

import { useTimezones } from "@/features/organisation/useTimezones";
import { useApi, useProfile } from "@/features/session/useSession";
import { useActiveZones } from "@/features/zones/useActiveZones";
import type { Position } from "@/lib/geometry";
import { getCircleBounds } from "@/lib/mapRegion";

const STORE_SAMPLE_SIZE = 100;
const CITY_RADIUS_M = 8000;

/**
 * Returns the positions that a map for a new zone or store opens on: the existing zones, else the
 * stores, else the principal city of the organisation's time zone. Empty while they load.
 */
export function useOperatingArea(): Position[] {
  const api = useApi();
  const { timezone } = useProfile().organisation;
  const zones = useActiveZones().data;
  const stores = useQuery({
    queryKey: ["stores", "sample"],
    queryFn: async () =>
      (await api.listStores({ query: { active: true, limit: STORE_SAMPLE_SIZE } })).data.items,
  }).data;
  const timezones = useTimezones({ enabled: zones?.length === 0 }).data;

  if (!zones || !stores) return [];
  if (zones.length > 0) return zones.flatMap((zone) => zone.polygon);
  if (stores.length > 0) return stores;
  const city = timezones?.find(({ name }) => name === timezone);
  return city ? getCircleBounds(city, CITY_RADIUS_M) : [];
}
