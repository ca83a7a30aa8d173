export function sortItems<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => getKey(left).localeCompare(getKey(right)));
}

/** Returns the groups in the order of their first items. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function computePercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.round((100 * count) / totalCount);
}
