import type { Store, StoreInput } from "@/api/generated";
import { findCoveringZone } from "@/features/zones/coveringZone";

import { addCatalogueRoutes, assignVersion, requireUniqueValue } from "../catalogue";
import { createRouter } from "../context";
import { paginateItems } from "../pagination";
import { filterByQuery } from "../scoping";

const DEFAULT_RADIUS_M = 150;

export const storeRouter = createRouter();

storeRouter.get("/chains", (context) => {
  const chains = context.var.state.stores.map((store) => store.chain).filter(Boolean);
  return context.json(paginateItems(context, [...new Set(chains)].sort()));
});

addCatalogueRoutes<Store, StoreInput>(storeRouter, {
  getTable: (state) => state.stores,
  getSearchTexts: (store) => [store.name, store.code, store.chain, store.address, store.city],
  filterRows(context, stores) {
    const { minLat = -90, maxLat = 90, minLng = -180, maxLng = 180 } = context.req.query();
    return filterByQuery(context, stores, ["zoneId", "chain"])
      .filter(({ lat }) => lat >= Number(minLat) && lat <= Number(maxLat))
      .filter(({ lng }) => lng >= Number(minLng) && lng <= Number(maxLng));
  },
  buildRow(values, state, storedStore) {
    const zone = findCoveringZone(values, state.zones);
    const store: Store = {
      chain: "",
      address: "",
      city: "",
      radiusM: DEFAULT_RADIUS_M,
      zoneId: zone?.id ?? null,
      version: 1,
      ...values,
      code: values.code || null,
    };
    requireUniqueValue(state.stores, store, "code");
    return assignVersion(store, storedStore);
  },
});
