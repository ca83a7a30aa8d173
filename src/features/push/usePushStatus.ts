import { useStore } from "zustand";

import { useSession } from "@/features/session/useSession";
import { logError } from "@/lib/errorLog";

import type { PushStatus } from "./PushRegistrar";

/** For supervisors and admins. A worker receives no push, so their status stays `checking`. */
export function usePushStatus(): { status: PushStatus; enablePush: () => Promise<void> } {
  const { push } = useSession();
  const status = useStore(push.state, (state) => state.status);
  return { status, enablePush: () => push.enablePush().catch(logError) };
}
