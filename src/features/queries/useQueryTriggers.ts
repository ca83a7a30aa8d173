import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDevice } from "@/device/Device";

/** Makes mounted queries refetch when the app returns to the foreground or reconnects. */
export function useQueryTriggers(): void {
  const { system, network } = useDevice();
  useEffect(
    () => system.subscribeToForeground((inForeground) => focusManager.setFocused(inForeground)),
    [system],
  );
  useEffect(
    () => network.subscribeToConnectivity((connected) => onlineManager.setOnline(connected)),
    [network],
  );
}
