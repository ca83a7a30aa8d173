import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { useNotice } from "@/components/Notice";
import { useConfirmation } from "@/components/useConfirmation";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { type DraftManager, openDraft } from "./DraftManager";

/** Opens the draft once, so that a download never changes the fields while they are on screen. */
export function useDraftManager(visitId: string, definitionId: string): DraftManager | null {
  const session = useSession();
  const [manager] = useState(() => openDraft(session, visitId, definitionId));
  useEffect(() => manager?.startAutosave(), [manager]);
  return manager;
}

interface DraftActions {
  submitAnswers: AsyncAction<void>;
  deleteCapture: AsyncAction<void>;
}

/** Each action closes the screen when it succeeds. */
export function useDraftActions(manager: DraftManager): DraftActions {
  const { t } = useTranslation();
  const showNotice = useNotice();
  const requestConfirmation = useConfirmation();
  const autosaveFailed = useStore(manager.state, (state) => state.status === "failed");
  const { leaveScreen } = useUnsavedChangesGuard(autosaveFailed);
  const { kind, required } = manager.task;

  const submitAnswers = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (!(await manager.submitAnswers())) return;
    showNotice("success", t(`visit.${kind}.saved`));
    leaveScreen();
  });

  const deleteCapture = useAsyncAction(async () => {
    const confirmed = await requestConfirmation({
      title: t("visit.form.deleteTitle"),
      message: t(required ? "visit.form.deleteRequiredMessage" : "visit.form.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!confirmed) return;
    await manager.deleteCapture();
    showNotice("success", t("visit.form.deleted"));
    leaveScreen();
  });

  return { submitAnswers, deleteCapture };
}
