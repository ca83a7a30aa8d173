import { useState } from "react";

import type { Page } from "@/api/pagination";
import { type PagedQuery, usePagedQuery } from "@/features/queries/usePagedQuery";
import { useApi } from "@/features/session/useSession";
import { useDebouncedValue } from "@/lib/useDebouncedValue";

import {
  CATALOGUE_ENDPOINTS,
  type CatalogueItems,
  type CatalogueName,
  type CatalogueQuery,
} from "./catalogues";

export interface CatalogueSearch<Item> {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The parameters of `pagedQuery`. Its `search` follows `searchText` after a debounce. */
  appliedQuery: CatalogueQuery;
  pagedQuery: PagedQuery<Page<Item>>;
}

/** Searches a catalogue on the server, one page at a time. */
export function useCatalogueSearch<Name extends CatalogueName>(
  catalogue: Name,
  filter: CatalogueQuery,
): CatalogueSearch<CatalogueItems[Name]> {
  const api = useApi();
  const [searchText, setSearchText] = useState("");
  const appliedQuery = { ...filter, search: useDebouncedValue(searchText.trim()) };
  const pagedQuery = usePagedQuery(
    [catalogue, "search", appliedQuery],
    (pageQuery) => CATALOGUE_ENDPOINTS[catalogue].listItems(api, { ...appliedQuery, ...pageQuery }),
    { keepPreviousItems: true },
  );
  return { searchText, setSearchText, appliedQuery, pagedQuery };
}
