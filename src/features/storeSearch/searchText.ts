import type { Store } from "@/api/generated";
import { foldText, splitWords } from "@/lib/text";

const PUNCTUATION_PATTERN = /[-–—'’‘`´"“”.,;:#&/()\n]/g;

/**
 * Returns a single line. Punctuation is deleted here and separates words in a query, so "walmart",
 * "wal mart" and "wal-mart" all find "Wal-Mart".
 */
export function buildSearchText({ name, chain, address, city, code }: Store): string {
  const text = `${name} ${chain} ${address} ${city} ${code ?? ""}`;
  return foldText(text).replace(PUNCTUATION_PATTERN, "");
}

/** Returns the distinct, folded words of `query`. */
export function parseQuery(query: string): string[] {
  return [...new Set(splitWords(foldText(query).replace(PUNCTUATION_PATTERN, " ")))];
}
