import type { ChainCoverage, VisitOutcome } from "@/api/generated";
import type { Tone } from "@/theme/colors";

export type Coverage = Omit<ChainCoverage, "chain">;

export const OUTCOME_TONES: Record<VisitOutcome, Tone> = {
  visited: "success",
  unvisited: "danger",
  pending: "neutral",
  unplanned: "accent",
};
