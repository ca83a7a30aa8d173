import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Api } from "@/api/generated";
import { useApi } from "@/features/session/useSession";

import { CATALOGUE_ENDPOINTS, type CatalogueItems, type CatalogueName } from "./catalogues";

const MAX_IDS_PER_REQUEST = 100;

type NameWithIdFilter = Exclude<CatalogueName, "schedules">;

export async function fetchItemsByIds<Name extends NameWithIdFilter>(
  api: Api,
  catalogue: Name,
  ids: string[],
): Promise<Map<string, CatalogueItems[Name]>> {
  const itemsById = new Map<string, CatalogueItems[Name]>();
  for (let offset = 0; offset < ids.length; offset += MAX_IDS_PER_REQUEST) {
    const { data } = await CATALOGUE_ENDPOINTS[catalogue].listItems(api, {
      ids: ids.slice(offset, offset + MAX_IDS_PER_REQUEST).join(),
      limit: MAX_IDS_PER_REQUEST,
    });
    for (const item of data.items) itemsById.set(item.id, item);
  }
  return itemsById;
}

/**
 * Loads the items with `ids`, active or not, as a map by id. Reordering `ids` sends no request, and
 * the previous map remains available while other ids load.
 */
export function useItemsByIds<Name extends NameWithIdFilter>(
  catalogue: Name,
  ids: readonly string[],
): UseQueryResult<Map<string, CatalogueItems[Name]>> {
  const api = useApi();
  const sortedIds = [...new Set(ids)].sort();
  return useQuery<Map<string, CatalogueItems[Name]>>({
    queryKey: [catalogue, "byIds", sortedIds],
    queryFn: () => fetchItemsByIds(api, catalogue, sortedIds),
    placeholderData: keepPreviousData,
  });
}
