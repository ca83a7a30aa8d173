import { useCallback, useEffect, useState } from "react";

import { useDevice } from "@/device/Device";
import type { PermissionStatus } from "@/device/types";
import { logError } from "@/lib/errorLog";

interface CameraPermission {
  /** Null until it has been read for the first time. */
  status: PermissionStatus | null;
  /** Shows the system's prompt if it still can be shown. Never rejects. */
  requestPermission: () => Promise<void>;
}

/** Reads the permission on mount, and again when the user returns from the system's settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, system } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refreshStatus = useCallback(
    () => camera.getPermission().then(setStatus, logError),
    [camera],
  );

  useEffect(() => {
    void refreshStatus();
    return system.subscribeToForeground((inForeground) => {
      if (inForeground) void refreshStatus();
    });
  }, [system, refreshStatus]);

  const requestPermission = useCallback(
    () => camera.requestPermission().then(refreshStatus, logError),
    [camera, refreshStatus],
  );

  return { status, requestPermission };
}
