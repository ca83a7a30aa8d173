import { useMemo } from "react";

import type { RouteStop, StopEstimate } from "@/api/generated";
import { useProfile } from "@/features/session/useSession";
import type { Position } from "@/lib/geometry";

import { estimatePendingStops } from "./estimates";

export interface RouteEstimates {
  estimateByStoreId: Map<string, StopEstimate>;
  remainingDistanceM: number | undefined;
}

export function useRouteEstimates(stops: RouteStop[], origin: Position | null): RouteEstimates {
  const { averageSpeedKmh } = useProfile().organisation;
  return useMemo(() => {
    // Without an origin, the chain starts at the first pending stop, whose own distance is unknown.
    const estimates = estimatePendingStops(origin, stops, averageSpeedKmh).slice(origin ? 0 : 1);
    return {
      estimateByStoreId: new Map(estimates.map((estimate) => [estimate.storeId, estimate])),
      remainingDistanceM: estimates.at(-1)?.distanceM,
    };
  }, [stops, origin, averageSpeedKmh]);
}
