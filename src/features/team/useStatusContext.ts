import { useMemo } from "react";

import { useCurrentTime } from "@/device/useCurrentTime";
import { isLateClockIn } from "@/features/attendance/lateFlag";
import { useProfile } from "@/features/session/useSession";

import type { StatusContext } from "./memberStatus";

/** The returned object changes once a minute. */
export function useStatusContext(): StatusContext {
  const { organisation } = useProfile();
  const nowMs = useCurrentTime();
  return useMemo(
    () => ({ nowMs, pastStartTime: isLateClockIn(nowMs, organisation) }),
    [nowMs, organisation],
  );
}
