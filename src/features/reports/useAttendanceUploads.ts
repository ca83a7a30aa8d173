import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useQueueEntries } from "@/features/sync/useSyncState";

import { REPORT_QUERY_KEY } from "./reportQueries";

/** Tracks the clock-ins and clock-outs still on the phone, and refetches reports as each is sent. */
export function useAttendanceUploads(): { pendingCount: number } {
  const queryClient = useQueryClient();
  const pendingCount = useQueueEntries().filter(
    ({ record, syncState }) => record.kind === "attendance" && syncState === "pending",
  ).length;

  useEffect(() => {
    if (pendingCount === 0) return;
    const filters = { queryKey: [REPORT_QUERY_KEY] };
    // A request that is already in flight may have been answered before the upload.
    return () =>
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [queryClient, pendingCount]);

  return { pendingCount };
}
