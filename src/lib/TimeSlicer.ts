/** Half a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;
const MAX_SYNCHRONOUS_SORT_LENGTH = 500;

/** Runs one long computation in slices, between which the JavaScript thread handles input. */
export class TimeSlicer {
  private deadlineMs = Date.now() + SLICE_DURATION_MS;

  async mapItems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      if (this.isSliceOver()) await this.startNextSlice();
      results.push(mapItem(item, results.length));
    }
    return results;
  }

  async filterItems<Item>(
    items: readonly Item[],
    isMatch: (item: Item) => boolean,
  ): Promise<Item[]> {
    const matchFlags = await this.mapItems(items, isMatch);
    return items.filter((_item, index) => matchFlags[index]);
  }

  /** A stable merge sort, since `Array.prototype.sort` cannot be interrupted. */
  async sortItems<Item>(
    items: readonly Item[],
    compareItems: (first: Item, second: Item) => number,
  ): Promise<Item[]> {
    if (items.length <= MAX_SYNCHRONOUS_SORT_LENGTH) {
      if (this.isSliceOver()) await this.startNextSlice();
      return [...items].sort(compareItems);
    }
    const middleIndex = Math.floor(items.length / 2);
    const left = await this.sortItems(items.slice(0, middleIndex), compareItems);
    const right = await this.sortItems(items.slice(middleIndex), compareItems);

    let leftIndex = 0;
    let rightIndex = 0;
    function takeSmallestItem(): Item {
      const isLeftNext =
        rightIndex === right.length ||
        (leftIndex < left.length &&
          compareItems(left[leftIndex] as Item, right[rightIndex] as Item) <= 0);
      return (isLeftNext ? left[leftIndex++] : right[rightIndex++]) as Item;
    }
    return this.mapItems(items, takeSmallestItem);
  }

  /** Call it before a step that cannot be divided. */
  async startNextSlice(): Promise<void> {
    // A timer, because touches and renders wait until no microtask is left.
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.deadlineMs = Date.now() + SLICE_DURATION_MS;
  }

  /** Called for every item, for which `performance.now` is too slow. */
  private isSliceOver(): boolean {
    return Date.now() >= this.deadlineMs;
  }
}
