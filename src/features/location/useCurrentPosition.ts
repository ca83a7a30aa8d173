import { useState } from "react";

import type { LocationFix } from "@/device/location";
import { computeDistanceM } from "@/lib/geometry";

import { isAccurateFix, MAX_FIX_AGE_MS } from "./fixes";
import { canReceiveFixes } from "./locationProblem";
import { useFixWatcher } from "./useFixWatcher";
import { useLocationPermissions } from "./useLocationPermissions";

const MIN_MOVEMENT_M = 25;

function isSignificantChange(current: LocationFix | null, candidate: LocationFix): boolean {
  return (
    current === null ||
    computeDistanceM(current, candidate) >= MIN_MOVEMENT_M ||
    candidate.timestampMs - current.timestampMs >= MAX_FIX_AGE_MS ||
    (isAccurateFix(candidate) && !isAccurateFix(current))
  );
}

/** The position for distances and maps. Small movements change it only once a minute. */
export function useCurrentPosition(): LocationFix | null {
  const { permissions } = useLocationPermissions();
  const [position, setPosition] = useState<LocationFix | null>(null);
  useFixWatcher((fix) => {
    if (isSignificantChange(position, fix)) setPosition(fix);
  });
  return canReceiveFixes(permissions) ? position : null;
}
