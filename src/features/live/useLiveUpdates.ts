import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/features/session/useSession";

import type { LiveMode } from "./LiveConnection";
import { startQueryUpdates } from "./queryUpdates";

/** Mount it once, and only for a role that may open the stream. */
export function useLiveUpdates(): void {
  const session = useSession();
  useEffect(() => startQueryUpdates(session), [session]);
  useEffect(() => session.live.start(), [session]);
}

export function useLiveMode(): LiveMode {
  return useStore(useSession().live.state, (state) => state.mode);
}
