import { useMemo } from "react";

import { useToday } from "@/features/session/useSession";
import { useSnapshot, useWorkerRecords } from "@/features/workerData/useWorkerData";

import { computeDayRoute, type DayRoute } from "./dayRoute";

export function useTodayRoute(): DayRoute {
  const today = useToday();
  const snapshot = useSnapshot();
  const { visits, skips } = useWorkerRecords();
  return useMemo(
    () => computeDayRoute(today, snapshot, { visits, skips }),
    [today, snapshot, visits, skips],
  );
}
