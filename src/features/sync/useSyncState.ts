import { useMemo } from "react";
import { useStore } from "zustand";

import { useSession } from "@/features/session/useSession";
import type { QueueEntry } from "@/storage/queueEntry";

import type { DownloadState } from "./Downloader";
import { listUnsentRecords, type UnsentRecord } from "./unsentRecords";
import type { Backoff } from "./Uploader";

interface SyncStatus {
  unsentRecords: UnsentRecord[];
  /** The current wait after a transient upload failure, or null. */
  backoff: Backoff | null;
  download: DownloadState;
}

export function useQueueEntries(): QueueEntry[] {
  return useStore(useSession().storage.queue.state).entries;
}

export function useSyncState(): SyncStatus {
  const { uploaders, downloader } = useSession().sync;
  const entries = useQueueEntries();
  const recordBackoff = useStore(uploaders.records.state, (state) => state.backoff);
  const photoBackoff = useStore(uploaders.photos.state, (state) => state.backoff);
  return {
    unsentRecords: useMemo(() => listUnsentRecords(entries), [entries]),
    backoff: recordBackoff ?? photoBackoff,
    download: useStore(downloader.state),
  };
}
