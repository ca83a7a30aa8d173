import type { RouteStop, StopEstimate } from "@/api/generated";
import { computeDistanceM, type Position } from "@/lib/geometry";

/**
 * Chains straight legs through the pending stops, from `origin` or else from the first one.
 * `contracts/route-eta.json` keeps the server's estimates equal.
 */
export function estimatePendingStops(
  origin: Position | null,
  stops: RouteStop[],
  averageSpeedKmh: number,
): StopEstimate[] {
  const metresPerMinute = (averageSpeedKmh * 1000) / 60;
  const estimates: StopEstimate[] = [];
  let previousPosition = origin;
  let distanceM = 0;
  for (const stop of stops.filter(({ status }) => status === "pending")) {
    const legDistanceM = computeDistanceM(previousPosition ?? stop, stop);
    distanceM += legDistanceM;
    const etaMinutes = Math.ceil(distanceM / metresPerMinute);
    estimates.push({ storeId: stop.storeId, seq: stop.seq, legDistanceM, distanceM, etaMinutes });
    previousPosition = stop;
  }
  return estimates;
}
