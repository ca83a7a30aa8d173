import { useState } from "react";

import type { LocationFix } from "@/device/location";
import { computeDistanceM } from "@/lib/geometry";

import { isAccurateFix } from "./fixes";
import { canReceiveFixes } from "./locationProblem";
import { useFixWatcher } from "./useFixWatcher";
import { useLocationPermissions } from "./useLocationPermissions";

const MIN_MOVEMENT_M = 25;

function isSignificantChange(current: LocationFix | null, candidate: LocationFix): boolean {
  return (
    current === null ||
    computeDistanceM(current, candidate) >= MIN_MOVEMENT_M ||
    (isAccurateFix(candidate) && !isAccurateFix(current))
  );
}

/** The position for distances and maps. It ignores small movements, so lists rarely render again. */
export function useCurrentPosition(): LocationFix | null {
  const { permissions } = useLocationPermissions();
  const [position, setPosition] = useState<LocationFix | null>(null);
  useFixWatcher((fix) => {
    if (isSignificantChange(position, fix)) setPosition(fix);
  });
  return canReceiveFixes(permissions) ? position : null;
}
