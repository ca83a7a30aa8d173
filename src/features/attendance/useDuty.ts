import { useMemo } from "react";

import { useCurrentTime } from "@/device/useCurrentTime";
import { useProfile } from "@/features/session/useSession";
import { useSnapshot, useWorkerRecords } from "@/features/workerData/useWorkerData";

import { computeDuty, type Duty } from "./duty";

export function useDuty(): Duty {
  const { attendanceEvents: events } = useWorkerRecords();
  const corrections = useSnapshot()?.corrections;
  const { timezone } = useProfile().organisation;
  const nowMs = useCurrentTime();
  return useMemo(
    () => computeDuty({ events, corrections: corrections ?? [] }, timezone, nowMs),
    [events, corrections, timezone, nowMs],
  );
}
