import { TimeSlicer } from "@/lib/TimeSlicer";

import { parseQuery } from "./searchText";
import type { IndexEntry } from "./storeIndex";

export type CorpusEntry = Pick<IndexEntry, "store" | "searchText">;

/** The stores that a query is matched against, in display order. */
export interface SearchCorpus {
  entries: CorpusEntry[];
  /** Every `searchText`, one per line. */
  text: string;
}

export async function buildSearchCorpus(indexEntries: IndexEntry[]): Promise<SearchCorpus> {
  const slicer = new TimeSlicer();
  const searchTexts = await slicer.mapItems(indexEntries, (entry) => entry.searchText);
  await slicer.startNextSlice();
  // Joining and splitting lays the texts out in memory in scan order, which is three times faster.
  const text = searchTexts.join("\n");
  const lines = text.split("\n");
  const entries = await slicer.mapItems(indexEntries, ({ store }, index) => ({
    store,
    searchText: lines[index] ?? "",
  }));
  return { entries, text };
}

/**
 * Returns a function that finds the entries containing every word of a query. It keeps the matches
 * after each word, so typing or deleting at the end of a query costs at most one scan.
 */
export function createSubstringSearch({ entries }: SearchCorpus): (query: string) => CorpusEntry[] {
  let steps: { word: string; matches: CorpusEntry[] }[] = [];

  return function findMatches(query) {
    let matches = entries;
    for (const [index, word] of parseQuery(query).entries()) {
      let step = steps[index];
      if (step?.word !== word) {
        step = { word, matches: matches.filter((entry) => entry.searchText.includes(word)) };
        steps = [...steps.slice(0, index), step];
      }
      matches = step.matches;
    }
    return matches;
  };
}
