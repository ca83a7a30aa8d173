import Fuse from "fuse.js";

import { TimeSlicer } from "@/lib/TimeSlicer";

import { parseQuery } from "./searchText";
import type { CorpusEntry, SearchCorpus } from "./substringSearch";

/** A number is never corrected: store 128 is not a close match for store 123. */
const CORRECTABLE_WORD_PATTERN = /^\D{3,24}$/;
const MIN_LENGTH_FOR_TWO_ERRORS = 8;
/** Fuse needs seconds for a whole catalogue, so it sees at most this many single words. */
const MAX_CANDIDATE_COUNT = 150;
const MAX_CORRECTION_COUNT = 12;

/** Returns `word` with each pair of adjacent letters swapped, which Fuse counts as two errors. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns `word` with a space inserted wherever that separates a word of `vocabulary`. */
function listSplits(word: string, vocabulary: Set<string>): string[] {
  return Array.from({ length: word.length - 1 }, (_, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ])
    .filter((parts) => parts.some((part) => vocabulary.has(part)))
    .map((parts) => parts.join(" "));
}

/** Returns the words that share the most bigrams with `word`. Spaces mark a word's start and end. */
async function selectCandidates(
  word: string,
  vocabulary: Set<string>,
  slicer: TimeSlicer,
): Promise<string[]> {
  const bigrams = Array.from({ length: word.length + 1 }, (_, index) =>
    ` ${word} `.slice(index, index + 2),
  );
  const candidates = await slicer.mapItems([...vocabulary], (text) => {
    const paddedText = ` ${text} `;
    return { text, sharedCount: bigrams.filter((bigram) => paddedText.includes(bigram)).length };
  });
  const rankedCandidates = await slicer.sortItems(
    candidates.filter(({ sharedCount }) => sharedCount > 1),
    (first, second) => second.sharedCount - first.sharedCount,
  );
  return rankedCandidates.slice(0, MAX_CANDIDATE_COUNT).map(({ text }) => text);
}

/** Returns the spellings that the user most likely meant by `word`. */
async function findCorrections(
  word: string,
  vocabulary: Set<string>,
  slicer: TimeSlicer,
): Promise<string[]> {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const candidates = await selectCandidates(word, vocabulary, slicer);
  const otherCandidates = candidates.filter((candidate) => !candidate.includes(word));

  await slicer.startNextSlice();
  // With `ignoreLocation`, a score is the error count divided by the length of `word`.
  const maxErrorCount = word.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  const results = new Fuse(otherCandidates, {
    threshold: maxErrorCount / word.length,
    ignoreLocation: true,
    includeScore: true,
  }).search(word, { limit: MAX_CORRECTION_COUNT });

  return [
    ...listTranspositions(word).filter((transposition) => vocabulary.has(transposition)),
    ...listSplits(word, vocabulary),
    ...results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item),
  ];
}

/** Returns the words that no entry contains, or all of them if only their combination is absent. */
function selectMisspelledWords(words: string[], text: string): string[] {
  const absentWords = words.filter((word) => !text.includes(word));
  return absentWords.length > 0 ? absentWords : words;
}

/** The fallback for a `query` without substring matches. The order of the entries is kept. */
export async function findTypoMatches(
  { entries, text }: SearchCorpus,
  query: string,
  vocabulary: Set<string>,
): Promise<CorpusEntry[]> {
  const slicer = new TimeSlicer();
  const words = parseQuery(query);
  const misspelledWords = selectMisspelledWords(words, text);

  let matches = entries;
  for (const word of words) {
    if (matches.length === 0) break;
    const spellings = misspelledWords.includes(word)
      ? [word, ...(await findCorrections(word, vocabulary, slicer))]
      : [word];
    matches = await slicer.filterItems(matches, ({ searchText }) =>
      spellings.some((spelling) => searchText.includes(spelling)),
    );
  }
  return matches;
}
