import type { Store } from "@/api/generated";
import { computeDistanceM, type Position } from "@/lib/geometry";
import { foldText } from "@/lib/text";
import { TimeSlicer } from "@/lib/TimeSlicer";

import { buildSearchText } from "./searchText";

const VOCABULARY_WORD_PATTERN = /[^\s\d]{3,}/g;

export interface IndexEntry {
  store: Store;
  searchText: string;
  /** Folded, so that "OXXO" and "Oxxo" are equal. */
  nameKey: string;
  chainKey: string;
  cityKey: string;
}

/** One value that a filter can take. */
export interface FilterOption {
  value: string;
  label: string;
}

export interface StoreIndex {
  /** The active stores, ordered by distance from `origin`, or else by name. */
  entries: IndexEntry[];
  origin: Position | null;
  /** The distinct words of every `searchText`, without numbers. */
  vocabulary: Set<string>;
  chains: FilterOption[];
  cities: FilterOption[];
  zoneIds: Set<string>;
}

/** Compares code units, because `localeCompare` calls into the operating system on Hermes. */
function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function buildEntry(store: Store): IndexEntry {
  return {
    store,
    searchText: buildSearchText(store),
    nameKey: foldText(store.name),
    chainKey: foldText(store.chain),
    cityKey: foldText(store.city),
  };
}

async function buildOptions(
  labelByKey: Map<string, string>,
  slicer: TimeSlicer,
): Promise<FilterOption[]> {
  const options = await slicer.mapItems([...labelByKey], ([value, label]) => ({ value, label }));
  return slicer.sortItems(options, (first, second) => compareKeys(first.value, second.value));
}

export async function buildStoreIndex(stores: Store[]): Promise<StoreIndex> {
  const slicer = new TimeSlicer();
  const vocabulary = new Set<string>();
  const chainByKey = new Map<string, string>();
  const cityByKey = new Map<string, string>();
  const zoneIds = new Set<string>();

  function indexStore(store: Store): IndexEntry {
    const entry = buildEntry(store);
    entry.searchText.match(VOCABULARY_WORD_PATTERN)?.forEach((word) => vocabulary.add(word));
    if (store.chain) chainByKey.set(entry.chainKey, store.chain);
    if (store.city) cityByKey.set(entry.cityKey, store.city);
    if (store.zoneId) zoneIds.add(store.zoneId);
    return entry;
  }

  const activeStores = stores.filter((store) => store.active);
  const entries = await slicer.mapItems(activeStores, indexStore);
  return {
    entries: await slicer.sortItems(entries, (first, second) =>
      compareKeys(first.nameKey, second.nameKey),
    ),
    origin: null,
    vocabulary,
    chains: await buildOptions(chainByKey, slicer),
    cities: await buildOptions(cityByKey, slicer),
    zoneIds,
  };
}

export async function sortIndexByDistance(
  index: StoreIndex,
  origin: Position,
): Promise<StoreIndex> {
  const slicer = new TimeSlicer();
  const distances = await slicer.mapItems(index.entries, (entry) => ({
    entry,
    distanceM: computeDistanceM(origin, entry.store),
  }));
  const sortedDistances = await slicer.sortItems(
    distances,
    (first, second) => first.distanceM - second.distanceM,
  );
  return {
    ...index,
    origin,
    entries: await slicer.mapItems(sortedDistances, ({ entry }) => entry),
  };
}
