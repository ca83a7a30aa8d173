import { useState } from "react";

import type { Store } from "@/api/generated";
import { useNotice } from "@/components/Notice";
import { useConfirmation } from "@/components/useConfirmation";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import type { Translate } from "@/locales/translator";
import { useTranslation } from "@/locales/useTranslation";

import { saveCheckOut } from "./visitRecords";
import { listMissingTasks, type VisitTask } from "./visitTasks";

interface CheckOutState {
  checkOut: AsyncAction<void>;
  /** The required forms that are still missing after a refused check-out. */
  blockingTasks: VisitTask[];
}

/** Returns the warning about the drafts that ending the visit drops, or null if there are none. */
export function describeUnsavedTasks(tasks: VisitTask[], t: Translate): string | null {
  const titles = tasks.filter((task) => task.hasUnsavedChanges).map((task) => task.title);
  return titles.length > 0 ? t("visit.unsaved.message", { names: titles.join(", ") }) : null;
}

export function useCheckOut(store: Store, visitId: string, tasks: VisitTask[]): CheckOutState {
  const { t } = useTranslation();
  const session = useSession();
  const showNotice = useNotice();
  const requestConfirmation = useConfirmation();
  const [refused, setRefused] = useState(false);
  const missingTasks = listMissingTasks(tasks);

  const checkOut = useAsyncAction(async () => {
    setRefused(missingTasks.length > 0);
    if (missingTasks.length > 0) return session.device.system.playHaptic("error");

    // Always confirmed: it is final, and its button appears where Check in and Save just were.
    const unsavedWarning = describeUnsavedTasks(tasks, t);
    const confirmed = await requestConfirmation({
      title: t("visit.checkOut.confirmTitle", { store: store.name }),
      message: unsavedWarning ?? t("visit.checkOut.confirmMessage"),
      confirmLabel: t("visit.checkOut.action"),
      destructive: unsavedWarning !== null,
    });
    if (!confirmed) return;
    await saveCheckOut(session, store, visitId);
    showNotice("success", t("visit.checkOut.saved"));
  });

  return { checkOut, blockingTasks: refused ? missingTasks : [] };
}
