import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Store, Zone } from "@/api/generated";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { isInsidePolygon } from "@/lib/geometry";

export interface Stop {
  storeId: string;
  /** Absent until it has loaded. */
  store: Store | undefined;
  outsideZone: boolean;
}

export function useStops(
  storeIds: string[],
  zone: Zone | undefined,
): { stops: Stop[]; storesQuery: UseQueryResult } {
  const storesQuery = useItemsByIds("stores", storeIds);
  const storesById = storesQuery.data;
  const stops = useMemo(
    () =>
      storeIds.map((storeId) => {
        const store = storesById?.get(storeId);
        // Alerts follow the position. `store.zoneId` may name another zone that overlaps this one.
        const outsideZone = store && zone ? !isInsidePolygon(store, zone.polygon) : false;
        return { storeId, store, outsideZone };
      }),
    [storeIds, storesById, zone],
  );
  return { stops, storesQuery };
}
