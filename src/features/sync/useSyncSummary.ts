import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useTranslation } from "@/locales/useTranslation";

import { hasFailed } from "./unsentRecords";
import { useSyncState } from "./useSyncState";

export interface SyncSummary {
  /**
   * `outdated`: nothing is unsent, but today's route has not been downloaded.
   * `waiting`: an upload failed for a transient reason, and is retried after a backoff.
   */
  status: "synced" | "outdated" | "sending" | "waiting" | "failed";
  label: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { unsentRecords, backoff } = useSyncState();
  const { cacheStatus } = useTodayRoute();
  const failedCount = unsentRecords.filter(hasFailed).length;

  if (failedCount > 0) {
    return { status: "failed", label: t("sync.failedCount", { count: failedCount }) };
  }
  if (unsentRecords.length === 0) {
    const status = cacheStatus === "current" ? "synced" : "outdated";
    return { status, label: t(`sync.${status}`) };
  }
  return {
    status: backoff ? "waiting" : "sending",
    label: t("sync.pendingCount", { count: unsentRecords.length }),
  };
}
