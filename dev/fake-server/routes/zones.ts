import type { Zone, ZoneInput } from "@/api/generated";
import { findPolygonProblem } from "@/features/zoneEditor/polygonRules";
import { findCoveringZone } from "@/features/zones/coveringZone";

import { addCatalogueRoutes } from "../catalogue";
import { createRouter } from "../context";
import { ApiError } from "../errors";
import type { State } from "../state";

/** Updates the zone of each store, unless it was chosen instead of the covering one. */
function updateAutomaticZones({ stores, zones }: State, changedZone: Zone): void {
  const nextZones = [...zones.filter(({ id }) => id !== changedZone.id), changedZone];
  for (const store of stores) {
    if (store.zoneId === null || store.zoneId === findCoveringZone(store, zones)?.id) {
      store.zoneId = findCoveringZone(store, nextZones)?.id ?? null;
    }
  }
}

export const zoneRouter = createRouter();

addCatalogueRoutes<Zone, ZoneInput>(zoneRouter, {
  getTable: (state) => state.zones,
  getSearchTexts: (zone) => [zone.name],
  buildRow(zone, state) {
    const problem = findPolygonProblem(zone.polygon);
    if (problem) throw new ApiError(422, "invalid_polygon", `polygon: ${problem}`);
    updateAutomaticZones(state, zone);
    return zone;
  },
});
