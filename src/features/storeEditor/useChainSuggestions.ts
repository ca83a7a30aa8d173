import { useChains } from "@/features/catalogue/useChains";
import { foldText } from "@/lib/text";

const MAX_SUGGESTION_COUNT = 8;

/** Suggests existing chains, so that reports do not split one chain over several spellings. */
export function useChainSuggestions(typedText: string): string[] {
  const chains = useChains().data ?? [];
  const text = typedText.trim();
  if (chains.includes(text)) return [];
  return chains
    .filter((chain) => foldText(chain).includes(foldText(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
