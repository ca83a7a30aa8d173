import { useState } from "react";

import { useSession } from "@/features/session/useSession";

import {
  CATALOGUE_ENDPOINTS,
  type CatalogueInputs,
  type CatalogueItems,
  type CatalogueName,
} from "./catalogues";
import { usePatchBuilder } from "./usePatchBuilder";

/** Returns a function that updates `item`, or creates one if it is null. It is safe to repeat. */
export function useItemSave<Name extends CatalogueName>(
  catalogue: Name,
  item: CatalogueItems[Name] | null,
  linkedFields?: (keyof CatalogueInputs[Name])[],
): (input: CatalogueInputs[Name]) => Promise<CatalogueItems[Name]> {
  const { api, device } = useSession();
  const { createItem, updateItem } = CATALOGUE_ENDPOINTS[catalogue];
  const buildPatch = usePatchBuilder<CatalogueInputs[Name]>(item, linkedFields);
  // Generated once per editor, so that saving again after a lost reply addresses the same row.
  const [id] = useState(() => item?.id ?? device.system.createUuid());

  return async (input) => {
    const response = item
      ? await updateItem(api, { path: { id }, body: buildPatch(input) })
      : await createItem(api, { ...input, id });
    return response.data;
  };
}
