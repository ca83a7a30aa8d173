import { useCallback, useMemo } from "react";

import type { LocalVisit } from "@/features/workerData/workerRecords";
import { useAsyncResult } from "@/lib/useAsyncResult";
import { useDebouncedValue } from "@/lib/useDebouncedValue";

import { applyStoreFilters, type StoreFilters } from "./storeFilters";
import type { StoreIndex } from "./storeIndex";
import { buildSearchCorpus, type CorpusEntry, createSubstringSearch } from "./substringSearch";
import { findTypoMatches } from "./typoSearch";

export interface SearchCriteria {
  query: string;
  filters: StoreFilters;
}

interface SearchResult {
  matches: CorpusEntry[];
  /** True when `matches` come from the typo fallback. */
  approximate: boolean;
  /** True while the result is being computed. `matches` are then the previous close matches. */
  pending: boolean;
}

function collectVisitedStoreIds(visits: LocalVisit[]): Set<string> {
  const completedVisits = visits.filter((visit) => visit.status === "completed");
  return new Set(completedVisits.map((visit) => visit.storeId));
}

/** Matches substrings on each keystroke and, when none match, tolerates typos once typing pauses. */
export function useStoreSearch(
  { entries, vocabulary }: StoreIndex,
  { query, filters }: SearchCriteria,
  todayVisits: LocalVisit[],
): SearchResult {
  const buildCorpus = useCallback(async () => {
    const visitedStoreIds = collectVisitedStoreIds(todayVisits);
    return buildSearchCorpus(await applyStoreFilters(entries, filters, visitedStoreIds));
  }, [entries, filters, todayVisits]);
  const corpus = useAsyncResult(buildCorpus);

  const findMatches = useMemo(() => corpus && createSubstringSearch(corpus), [corpus]);
  const matches = findMatches?.(query);
  const needsFallback = matches?.length === 0 && corpus?.entries.length !== 0;

  const typoQuery = useDebouncedValue(needsFallback ? query : null);
  const runFallback = useCallback(async () => {
    if (!corpus || typoQuery === null) return null;
    return { query: typoQuery, matches: await findTypoMatches(corpus, typoQuery, vocabulary) };
  }, [corpus, typoQuery, vocabulary]);
  const fallback = useAsyncResult(runFallback);

  if (!needsFallback) return { matches: matches ?? [], approximate: false, pending: !matches };
  return {
    matches: fallback?.matches ?? [],
    approximate: true,
    pending: fallback?.query !== query,
  };
}
