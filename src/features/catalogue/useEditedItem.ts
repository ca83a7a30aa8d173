import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/features/session/useSession";

import { CATALOGUE_ENDPOINTS, type CatalogueItems, type CatalogueName } from "./catalogues";
import { NEW_ITEM_ID } from "./navigation";

export function useEditedItem<Name extends CatalogueName>(
  catalogue: Name,
  id: string,
): UseQueryResult<CatalogueItems[Name]> {
  const api = useApi();
  return useQuery({
    queryKey: [catalogue, "edited", id],
    queryFn: async () => (await CATALOGUE_ENDPOINTS[catalogue].getItem(api, { path: { id } })).data,
    enabled: id !== NEW_ITEM_ID,
    // A form reads its defaults once, so a cached item would save outdated values back.
    gcTime: 0,
  });
}
