import type { GeocodeInput, GeocodeMatch } from "@/api/generated";
import { foldText } from "@/lib/text";

import { requireRole } from "../authorization";
import { createRouter } from "../context";
import { ApiError } from "../errors";

/** Finds only the addresses of existing stores. */
export const geocodeRouter = createRouter();

geocodeRouter.post("/", requireRole("admin"), async (context) => {
  const { address } = await context.req.json<GeocodeInput>();
  const store = context.var.state.stores.find(
    (row) => row.address !== "" && foldText(address).includes(foldText(row.address)),
  );
  if (!store) throw new ApiError(422, "address_not_found", `address: no match for ${address}`);
  const label = `${store.address}, ${store.city}`;
  return context.json({ lat: store.lat, lng: store.lng, label } satisfies GeocodeMatch);
});
