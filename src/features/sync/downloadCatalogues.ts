import type { AxiosResponse } from "axios";

import { MAX_PAGE_SIZE, type Page, type PageQuery } from "@/api/pagination";
import type { Catalogue, CatalogueName } from "@/storage/OfflineCache";

import type { SyncContext } from "./syncContext";

const NOT_MODIFIED = 304;

type FetchPage = (options: {
  query: PageQuery;
  headers: Record<string, string>;
  validateStatus: (status: number) => boolean;
}) => Promise<AxiosResponse<Page<unknown>>>;

/** Revalidates each cached page by its ETag. Returns `cached` itself when no page has changed. */
async function fetchCatalogue(
  fetchPage: FetchPage,
  cached: Catalogue<unknown>,
): Promise<Catalogue<unknown>> {
  const { items, pages }: Catalogue<unknown> = { items: [], pages: [] };
  let changed = false;
  let cursor: string | null = null;
  do {
    const cachedPage = cached.pages.find((page) => page.cursor === cursor);
    const response = await fetchPage({
      query: { limit: MAX_PAGE_SIZE, cursor },
      headers: cachedPage?.etag ? { "If-None-Match": cachedPage.etag } : {},
      validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
    });
    const startIndex = items.length;
    if (cachedPage && response.status === NOT_MODIFIED) {
      items.push(...cached.items.slice(cachedPage.startIndex, cachedPage.endIndex));
      pages.push({ ...cachedPage, startIndex, endIndex: items.length });
    } else {
      const { data, headers } = response;
      items.push(...data.items);
      pages.push({
        cursor,
        nextCursor: data.nextCursor,
        etag: headers.etag ?? null,
        startIndex,
        endIndex: items.length,
      });
      changed = true;
    }
    cursor = pages.at(-1)?.nextCursor ?? null;
  } while (cursor !== null);
  return changed ? { items, pages } : cached;
}

export async function downloadCatalogues({ api, storage: { cache } }: SyncContext): Promise<void> {
  async function downloadCatalogue(name: CatalogueName, fetchPage: FetchPage): Promise<void> {
    const cached = cache.state.getState()[name] ?? { items: [], pages: [] };
    const catalogue = await fetchCatalogue(fetchPage, cached);
    if (catalogue !== cached) await cache.writeFile(name, catalogue);
  }

  // In dependency order, so that an interrupted download leaves no form without its products.
  await downloadCatalogue("zones", (options) => api.listZones(options));
  await downloadCatalogue("stores", (options) => api.listStores(options));
  await downloadCatalogue("products", (options) => api.listProducts(options));
  await downloadCatalogue("forms", (options) => api.listForms(options));
  await downloadCatalogue("surveys", (options) => api.listSurveys(options));
}
