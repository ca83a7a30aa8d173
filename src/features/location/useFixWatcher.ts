import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import { useDevice } from "@/device/Device";
import type { LocationFix, LocationService } from "@/device/location";
import type { Unsubscribe } from "@/device/types";
import { useSession } from "@/features/session/useSession";
import { logError } from "@/lib/errorLog";

import { isFreshFix } from "./fixes";
import { canReceiveFixes } from "./locationProblem";
import { useLocationPermissions } from "./useLocationPermissions";

type FixListener = (fix: LocationFix) => void;

export function watchFreshFixes(location: LocationService, listener: FixListener): Unsubscribe {
  let previousTimestampMs = Infinity;
  const subscription = location
    .watchFixes((fix) => {
      // The first fix may be a cached one. A newer one is live, and takes the phone's time, because
      // Android may stamp it with satellite time and a wrong clock would make every fix stale.
      const timestampMs = fix.timestampMs > previousTimestampMs ? Date.now() : fix.timestampMs;
      previousTimestampMs = fix.timestampMs;
      const localFix = { ...fix, timestampMs };
      if (isFreshFix(localFix, Date.now())) listener(localFix);
    })
    .catch(logError);
  return () => void subscription.then((unsubscribe) => unsubscribe?.());
}

/**
 * Reports fresh fixes while the screen is focused and the app is in the foreground, and returns
 * whether it is watching. A change of `restartKey` restarts the watch.
 */
export function useFixWatcher(listener: FixListener, restartKey = 0): boolean {
  const { location, system } = useDevice();
  const { locationPermissions } = useSession();
  const { permissions } = useLocationPermissions();
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(system.subscribeToForeground, system.isInForeground);
  const watching = focused && inForeground && canReceiveFixes(permissions);
  const reportFix = useEffectEvent(listener);

  useEffect(() => {
    if (!watching) return;
    // The user may have just returned from revoking the permission.
    const subscription = locationPermissions.refreshPermissions().then((currentPermissions) => {
      if (canReceiveFixes(currentPermissions))
        return watchFreshFixes(location, (fix) => reportFix(fix));
    }, logError);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [location, locationPermissions, watching, restartKey]);

  return watching;
}
