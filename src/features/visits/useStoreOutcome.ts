import { computeStopOutcome, type StopOutcome } from "@/features/route/stopOutcome";
import { useToday } from "@/features/session/useSession";
import { useWorkerRecords } from "@/features/workerData/useWorkerData";
import type { LocalVisit } from "@/features/workerData/workerRecords";

/** Returns today's outcome at a store, which need not be on the route. */
export function useStoreOutcome(storeId: string): StopOutcome & { visit: LocalVisit | undefined } {
  const today = useToday();
  const { visits, skips } = useWorkerRecords();
  const outcome = computeStopOutcome(
    visits.filter((visit) => visit.date === today && visit.storeId === storeId),
    skips.filter((skip) => skip.date === today && skip.storeId === storeId),
  );
  return { ...outcome, visit: visits.find((visit) => visit.id === outcome.visitId) };
}
