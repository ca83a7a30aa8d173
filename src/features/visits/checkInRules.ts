import type { Store } from "@/api/generated";
import { computeDistanceM, type Position } from "@/lib/geometry";

export const MIN_FAR_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 1000;

interface Proximity {
  distanceM: number;
  far: boolean;
}

/** Rounds to centimetres, as the server does, so that both treat exactly `radiusM` as near. */
export function measureProximity(position: Position, store: Store): Proximity {
  const distanceM = Number(computeDistanceM(position, store).toFixed(2));
  return { distanceM, far: distanceM > store.radiusM };
}

/** Counts code points after trimming, as the server does. `length` would count an emoji twice. */
export function countReasonCharacters(reason: string): number {
  return Array.from(reason.trim()).length;
}
