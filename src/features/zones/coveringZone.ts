import type { Zone } from "@/api/generated";
import { computePlanarArea, isInsidePolygon, type Position } from "@/lib/geometry";

/** Returns the smallest active zone that contains `position`, as the server does for a store. */
export function findCoveringZone(position: Position, zones: Zone[]): Zone | undefined {
  return zones
    .filter((zone) => zone.active && isInsidePolygon(position, zone.polygon))
    .sort(
      (first, second) => computePlanarArea(first.polygon) - computePlanarArea(second.polygon),
    )[0];
}
