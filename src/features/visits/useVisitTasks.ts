import { useMemo } from "react";
import { useStore } from "zustand";

import { useSession } from "@/features/session/useSession";
import { useCatalogue, useWorkerRecords } from "@/features/workerData/useWorkerData";
import type { LocalVisit } from "@/features/workerData/workerRecords";

import { listVisitTasks, type VisitTask } from "./visitTasks";

export function useVisitTasks(visit: LocalVisit): VisitTask[] {
  const forms = useCatalogue("forms");
  const surveys = useCatalogue("surveys");
  const { captures, responses } = useWorkerRecords();
  const { drafts } = useStore(useSession().storage.drafts.state);
  return useMemo(
    () => listVisitTasks(visit, { forms, surveys, captures, responses, drafts }),
    [visit, forms, surveys, captures, responses, drafts],
  );
}
