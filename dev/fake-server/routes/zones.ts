import { polygon } from "@turf/helpers";
import { kinks } from "@turf/kinks";

import type { Zone, ZoneInput } from "@/api/generated";
import { toClosedRing } from "@/lib/geometry";

import { addCatalogueRoutes } from "../catalogue";
import { createRouter } from "../context";
import { ApiError } from "../errors";

export const zoneRouter = createRouter();

addCatalogueRoutes<Zone, ZoneInput>(zoneRouter, {
  getTable: (state) => state.zones,
  getSearchTexts: (zone) => [zone.name],
  buildRow(zone) {
    if (kinks(polygon([toClosedRing(zone.polygon)])).features.length > 0) {
      throw new ApiError(422, "invalid_polygon", "polygon: self-intersection");
    }
    return zone;
  },
});
