import { useNotice } from "@/components/Notice";
import { describeError } from "@/features/errors/errorMessages";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { hasFailed, listUnsentRecords } from "./unsentRecords";

/** "Sync now": syncs at once, and reports the outcome in a notice. */
export function useManualSync(): AsyncAction<void> {
  const { t } = useTranslation();
  const { sync, storage } = useSession();
  const showNotice = useNotice();

  return useAsyncAction(async () => {
    await sync.syncNow();
    const uploadError = sync.uploaders.records.state.getState().backoff?.error;
    const error = uploadError ?? sync.downloader.state.getState().error;
    const unsentRecords = listUnsentRecords(storage.queue.entries);

    if (error) {
      const { title, message } = describeError(error, t("sync.outcome.failed"), t);
      showNotice("error", title, message);
    } else if (unsentRecords.some(hasFailed)) {
      showNotice("error", t("sync.outcome.recordsRefused"));
    } else if (unsentRecords.length > 0) {
      showNotice("success", t("sync.outcome.recordsSent"), t("sync.outcome.photosPending"));
    } else {
      showNotice("success", t("sync.outcome.upToDate"));
    }
  });
}
