import { useCallback, useEffect, useState } from "react";

import type { LocationFix } from "@/device/location";
import { SECOND_MS } from "@/lib/dates";

import {
  type AccurateFix,
  isAccurateFix,
  isFreshFix,
  MAX_FIX_AGE_MS,
  selectBestFix,
} from "./fixes";
import { useFixWatcher } from "./useFixWatcher";
import { useLocationPermissions } from "./useLocationPermissions";

/** The system's own request for a position has no timeout. */
export const FIX_TIMEOUT_MS = 15 * SECOND_MS;

/** `blocked`: a permission or setting must change. The watch continues in every other status. */
type FixStatus = "blocked" | "searching" | "inaccurate" | "timedOut" | "ready";

export interface CurrentFix {
  status: FixStatus;
  /** The best fresh fix, for display. It is accurate only when `status` is `ready`. */
  fix: LocationFix | null;
  /** True from `retryFix` until there is an accurate fix or the search times out. */
  retrying: boolean;
  /** True once a search started by `retryFix` has timed out without an accurate fix. */
  retryFailed: boolean;
  retryFix: () => void;
  /** Call at the moment of saving. Without a fresh, accurate fix it searches again and returns null. */
  getFixForSave: () => AccurateFix | null;
}

function getFixStatus(fix: LocationFix | null, timedOut: boolean): FixStatus {
  if (fix === null) return timedOut ? "timedOut" : "searching";
  return isAccurateFix(fix) ? "ready" : "inaccurate";
}

/** The position for a clock-in or check-in. */
export function useCurrentFix(): CurrentFix {
  const { problem } = useLocationPermissions();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [searchCount, setSearchCount] = useState(0);
  const [timedOut, setTimedOut] = useState(false);
  const [retried, setRetried] = useState(false);
  const watching = useFixWatcher(
    (candidate) => setFix((current) => selectBestFix(current, candidate)),
    searchCount,
  );
  const searching = watching && !isAccurateFix(fix);

  const restartSearch = useCallback(() => {
    setFix(null);
    setSearchCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (!searching) return;
    const timer = setTimeout(() => setTimedOut(true), FIX_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setTimedOut(false);
    };
  }, [searching, searchCount]);

  useEffect(() => {
    if (!fix) return;
    const expiryTimer = setTimeout(restartSearch, fix.timestampMs + MAX_FIX_AGE_MS - Date.now());
    return () => clearTimeout(expiryTimer);
  }, [fix, restartSearch]);

  return {
    status: problem ? "blocked" : getFixStatus(fix, timedOut),
    fix,
    retrying: retried && searching && !timedOut,
    retryFailed: retried && timedOut,
    retryFix() {
      setRetried(true);
      restartSearch();
    },
    getFixForSave() {
      if (!problem && isAccurateFix(fix) && isFreshFix(fix, Date.now())) return fix;
      restartSearch();
      return null;
    },
  };
}
