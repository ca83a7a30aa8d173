import { useEffect, useState } from "react";

import { MINUTE_MS } from "@/lib/dates";

import { useDevice } from "./Device";

/** Returns the epoch time, updated at each multiple of `intervalMs` and on entering the foreground. */
export function useCurrentTime(intervalMs = MINUTE_MS): number {
  const { system } = useDevice();
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateTime(): void {
      setTimeMs(Date.now());
      scheduleUpdate();
    }
    function scheduleUpdate(): void {
      clearTimeout(timer);
      timer = setTimeout(updateTime, intervalMs - (Date.now() % intervalMs));
    }
    scheduleUpdate();
    const unsubscribe = system.subscribeToForeground(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [system, intervalMs]);

  return timeMs;
}
