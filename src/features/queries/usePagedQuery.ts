import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import type { Page, PageQuery } from "@/api/pagination";

const PAGE_SIZE = 50;

export interface PagedQuery<PageType extends Page<unknown>> {
  query: UseInfiniteQueryResult<InfiniteData<PageType>>;
  /** The items of every page loaded so far. */
  items: PageType["items"];
  /** For replies that carry totals beside their items. */
  firstPage: PageType | undefined;
  loadNextPage: () => void;
}

interface Options {
  /** Keeps showing the previous key's items until the new ones arrive, as a search should. */
  keepPreviousItems?: boolean;
  /** Pass `useIsFocused()` to refetch whenever the user returns to the screen. */
  subscribed?: boolean;
}

/** Loads a cursor-paginated list one page at a time. */
export function usePagedQuery<PageType extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (pageQuery: PageQuery) => Promise<{ data: PageType }>,
  { keepPreviousItems, subscribed }: Options = {},
): PagedQuery<PageType> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) =>
      (await fetchPage({ limit: PAGE_SIZE, cursor: pageParam })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    subscribed,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    const { data, isError } = await query.fetchNextPage({ cancelRefetch: false });
    // During a refetch, that call only waits for it, and a list does not report its end again.
    const pageMissing = !isError && data?.pages.length === pages?.length;
    if (pageMissing) await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, items, firstPage: pages?.[0], loadNextPage: () => void loadNextPage() };
}
