import { TimeSlicer } from "@/lib/TimeSlicer";

import type { IndexEntry } from "./storeIndex";

/** Null matches every store. `chain` and `city` are folded, and `zone` is a zone's id. */
export interface StoreFilters {
  chain: string | null;
  zone: string | null;
  city: string | null;
  visitedToday: "yes" | "no" | null;
}

export const NO_FILTERS: StoreFilters = { chain: null, zone: null, city: null, visitedToday: null };

export function hasActiveFilter(filters: StoreFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

export async function applyStoreFilters(
  entries: IndexEntry[],
  filters: StoreFilters,
  visitedStoreIds: Set<string>,
): Promise<IndexEntry[]> {
  if (!hasActiveFilter(filters)) return entries;
  const { chain, zone, city, visitedToday } = filters;
  return new TimeSlicer().filterItems(
    entries,
    ({ store, chainKey, cityKey }) =>
      (chain === null || chainKey === chain) &&
      (zone === null || store.zoneId === zone) &&
      (city === null || cityKey === city) &&
      (visitedToday === null || visitedStoreIds.has(store.id) === (visitedToday === "yes")),
  );
}
