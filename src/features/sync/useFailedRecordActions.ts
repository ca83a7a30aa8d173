import { useNotice } from "@/components/Notice";
import { useConfirmation } from "@/components/useConfirmation";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { hasFailed, isDismissible, listUnsentRecords, type UnsentRecord } from "./unsentRecords";

/** A retry that meets a transient failure shows no notice, since the record is pending again. */
export function useRecordRetry({ entry, failedEntries }: UnsentRecord): AsyncAction<void> {
  const { t } = useTranslation();
  const { sync, storage } = useSession();
  const showNotice = useNotice();

  return useAsyncAction(async () => {
    await sync.retryEntries(failedEntries);
    const unsentRecord = listUnsentRecords(storage.queue.entries).find(
      (record) => record.entry.id === entry.id,
    );
    if (!unsentRecord) showNotice("success", t("sync.outcome.sent"));
    else if (hasFailed(unsentRecord)) showNotice("error", t("sync.outcome.refusedAgain"));
  });
}

export function useRecordDismissal({ entry, failedEntries }: UnsentRecord): AsyncAction<void> {
  const { t } = useTranslation();
  const { sync } = useSession();
  const requestConfirmation = useConfirmation();

  return useAsyncAction(async () => {
    const entries = failedEntries.filter(isDismissible);
    const target = entries.includes(entry) ? "record" : "photos";
    const confirmed = await requestConfirmation({
      title: t(`sync.dismiss.${target}.title`, { count: entries.length }),
      message: t(`sync.dismiss.${target}.message`),
      confirmLabel: t("sync.dismiss.action"),
      destructive: true,
    });
    if (!confirmed) return;
    for (const failedEntry of entries) await sync.dismissEntry(failedEntry);
  });
}
