import { useForm, type UseFormReturn } from "react-hook-form";

import type { Store, Zone } from "@/api/generated";
import { findCoveringZone } from "@/features/zones/coveringZone";
import { formatCoordinates } from "@/lib/coordinates";

export const DEFAULT_RADIUS_M = 150;
export const RADIUS_RANGE_M = { min: 1, max: 50_000 };

interface StoreFormValues extends Pick<Store, "name" | "chain" | "address" | "city"> {
  code: string;
  /** The pin's position, as the text of its field. */
  coordinates: string;
  radiusM: string;
  /** Null when the zone follows the position. */
  chosenZoneId: string | null;
}

export type StoreForm = UseFormReturn<StoreFormValues>;

const NEW_STORE_VALUES: StoreFormValues = {
  name: "",
  code: "",
  chain: "",
  address: "",
  city: "",
  coordinates: "",
  radiusM: String(DEFAULT_RADIUS_M),
  chosenZoneId: null,
};

function buildFormValues(store: Store, zones: Zone[]): StoreFormValues {
  const { name, chain, address, city, zoneId } = store;
  return {
    name,
    code: store.code ?? "",
    chain,
    address,
    city,
    coordinates: formatCoordinates(store),
    radiusM: String(store.radiusM),
    chosenZoneId: zoneId === findCoveringZone(store, zones)?.id ? null : zoneId,
  };
}

export function useStoreForm(store: Store | null, zones: Zone[]): StoreForm {
  return useForm({ defaultValues: store ? buildFormValues(store, zones) : NEW_STORE_VALUES });
}
