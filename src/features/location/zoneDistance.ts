import type { Zone } from "@/api/generated";
import type { LocationFix } from "@/device/location";
import { computeDistanceToEdgeM, isInsidePolygon } from "@/lib/geometry";

import { isAccurateFix } from "./fixes";

/**
 * Returns how far `fix` is outside `zone`. Returns null when it is inside, and when it is
 * inconclusive: inaccurate, with an accuracy circle that reaches into the zone.
 */
export function computeDistanceOutsideZoneM(fix: LocationFix, { polygon }: Zone): number | null {
  if (isInsidePolygon(fix, polygon)) return null;
  const distanceM = computeDistanceToEdgeM(fix, polygon);
  return distanceM >= (fix.accuracyM ?? Infinity) || isAccurateFix(fix) ? distanceM : null;
}
