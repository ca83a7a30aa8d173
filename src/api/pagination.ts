export const MAX_PAGE_SIZE = 1000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  limit: number;
  cursor: string | null;
}

export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data }: { data: Page<Item> } = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor !== null);
  return items;
}
