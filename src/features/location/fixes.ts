import type { LocationFix } from "@/device/location";
import { SECOND_MS } from "@/lib/dates";
import { computeDistanceM } from "@/lib/geometry";

export const MAX_ACCURACY_M = 100;
export const MAX_FIX_AGE_MS = 60 * SECOND_MS;
/** How long a fix takes precedence over newer fixes that are less accurate. */
const BEST_FIX_WINDOW_MS = 5 * SECOND_MS;

export type AccurateFix = LocationFix & { accuracyM: number };

export function isAccurateFix(fix: LocationFix | null): fix is AccurateFix {
  return fix !== null && fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

export function isFreshFix(fix: LocationFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timestampMs) < MAX_FIX_AGE_MS;
}

/** Keeps `current` only while it is recent, more accurate and consistent with `candidate`. */
export function selectBestFix(current: LocationFix | null, candidate: LocationFix): LocationFix {
  if (current === null || current.accuracyM === null) return candidate;
  const candidateAccuracyM = candidate.accuracyM ?? Infinity;
  const isCurrentBetter =
    current.accuracyM < candidateAccuracyM &&
    candidate.timestampMs - current.timestampMs < BEST_FIX_WINDOW_MS &&
    computeDistanceM(current, candidate) <= current.accuracyM + candidateAccuracyM;
  return isCurrentBetter ? current : candidate;
}
