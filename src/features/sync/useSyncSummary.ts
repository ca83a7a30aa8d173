import { useTranslation } from "@/locales/useTranslation";

import { hasFailed } from "./unsentRecords";
import { useSyncState } from "./useSyncState";

export interface SyncSummary {
  /** `waiting`: an upload failed for a transient reason, and is retried after a backoff. */
  status: "synced" | "sending" | "waiting" | "failed";
  label: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { unsentRecords, backoff } = useSyncState();
  const failedCount = unsentRecords.filter(hasFailed).length;

  if (failedCount > 0) {
    return { status: "failed", label: t("sync.failedCount", { count: failedCount }) };
  }
  if (unsentRecords.length === 0) return { status: "synced", label: t("sync.synced") };
  return {
    status: backoff ? "waiting" : "sending",
    label: t("sync.pendingCount", { count: unsentRecords.length }),
  };
}
