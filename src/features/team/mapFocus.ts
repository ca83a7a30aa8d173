import type { TeamMember, Zone } from "@/api/generated";
import type { Position } from "@/lib/geometry";

import { hasPosition } from "./clusters";

/** Returns the positions of `members` and of their zones or, without any, those of every zone. */
export function listFocusPositions(members: TeamMember[], zones: Zone[]): Position[] {
  const zoneIds = new Set(members.map((member) => member.zoneId));
  const positions = [
    ...members.filter(hasPosition),
    ...zones.filter((zone) => zoneIds.has(zone.id)).flatMap((zone) => zone.polygon),
  ];
  return positions.length > 0 ? positions : zones.flatMap((zone) => zone.polygon);
}
