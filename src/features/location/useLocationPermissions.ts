import { useCallback, useEffect } from "react";
import { useStore } from "zustand";

import type { LocationPermissions } from "@/device/location";
import { useSession } from "@/features/session/useSession";
import { logError } from "@/lib/errorLog";

import { findLocationProblem, type LocationProblem } from "./locationProblem";

interface LocationAccess {
  /** Null until they have been read for the first time. */
  permissions: LocationPermissions | null;
  problem: LocationProblem | null;
  refreshPermissions: () => void;
}

/** Reads the permissions on mount, and again whenever the app returns to the foreground. */
export function useLocationPermissions(): LocationAccess {
  const { device, locationPermissions } = useSession();
  const { permissions } = useStore(locationPermissions.state);

  const refreshPermissions = useCallback(() => {
    locationPermissions.refreshPermissions().catch(logError);
  }, [locationPermissions]);

  useEffect(() => {
    refreshPermissions();
    return device.system.subscribeToForeground((inForeground) => {
      if (inForeground) refreshPermissions();
    });
  }, [device, refreshPermissions]);

  return {
    permissions,
    problem: permissions && findLocationProblem(permissions),
    refreshPermissions,
  };
}
