import { useStore } from "zustand";

import type { TrackingMode } from "@/api/generated";
import { useSession } from "@/features/session/useSession";

/** Null while the worker is off duty. */
export function useTrackingMode(): TrackingMode | null {
  return useStore(useSession().tracker.state, (state) => state.mode);
}
