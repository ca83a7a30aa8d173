import type { GeocodeMatch } from "@/api/generated";
import { useOrganisationSummary } from "@/features/organisation/useOrganisationSummary";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useApi } from "@/features/session/useSession";

export function useGeocodingAvailable(): boolean {
  return useOrganisationSummary().data?.geocodingAvailable ?? false;
}

export function useAddressLookup(onFound: (match: GeocodeMatch) => void): AsyncAction<string> {
  const api = useApi();
  return useAsyncAction(async (address: string) => {
    onFound((await api.geocodeAddress({ body: { address } })).data);
  });
}
