import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { RouteOrder } from "@/api/generated";
import { useApi } from "@/features/session/useSession";

/** The first stop is kept, so fewer stops have only one order. */
const MIN_STOP_COUNT = 3;
/** Straight-line distances are estimates, and are shown to the nearest 100 m. */
const MIN_SAVED_DISTANCE_M = 100;

interface ShorterOrder extends RouteOrder {
  /** It belongs to earlier `storeIds`, and is kept so that the list does not jump after a drag. */
  outdated: boolean;
}

/** Returns a shorter order of `storeIds`. It is optional advice, so a failure also gives null. */
export function useShorterOrder(storeIds: string[]): ShorterOrder | null {
  const api = useApi();
  const enabled = storeIds.length >= MIN_STOP_COUNT;
  const { data: order, isPlaceholderData } = useQuery({
    queryKey: ["routeOrder", storeIds],
    queryFn: async () => (await api.optimizeRoute({ body: { storeIds } })).data,
    enabled,
    placeholderData: enabled ? keepPreviousData : undefined,
  });
  if (!order || order.originalDistanceM - order.distanceM < MIN_SAVED_DISTANCE_M) return null;
  return { ...order, outdated: isPlaceholderData };
}
