import { useQueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/RequestError";
import { useNotice } from "@/components/Notice";
import { useConfirmation } from "@/components/useConfirmation";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import {
  CATALOGUE_ENDPOINTS,
  type CatalogueName,
  type DeactivatableName,
  supportsDeactivation,
} from "./catalogues";
import type { Editor } from "./useEditor";

export interface RemovalOptions {
  editor: Editor;
  catalogue: CatalogueName;
  itemId: string;
  /** Completes the question "Deactivate …?" or "Delete …?". */
  itemName: string;
  /** The consequences, for the confirmation. A function may ask the server for them. */
  warning: string | (() => Promise<string>);
}

/** Deactivates or deletes an item after a confirmation, then closes its editor. */
export function useItemRemoval({
  editor,
  catalogue,
  itemId,
  itemName,
  warning,
}: RemovalOptions): AsyncAction<void> & { label: string } {
  const api = useApi();
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const kind = supportsDeactivation(catalogue) ? "deactivation" : "deletion";
  const label = t(`manage.${kind}.action`);

  const removal = useAsyncAction(async () => {
    const confirmed = await requestConfirmation({
      title: t(`manage.${kind}.question`, { name: itemName }),
      message: typeof warning === "string" ? warning : await warning(),
      confirmLabel: label,
      destructive: true,
    });
    if (!confirmed) return;
    try {
      await CATALOGUE_ENDPOINTS[catalogue].removeItem(api, { path: { id: itemId } });
    } catch (error) {
      // Already deleted, by another admin or by a request whose reply was lost.
      if (!hasErrorCode(error, "not_found")) throw error;
    }
    editor.finishEditing(t(`manage.${kind}.notice`));
  });
  return { ...removal, label };
}

/** Reactivates an item. Its editor stays open, with any unsaved changes. */
export function useItemReactivation(
  catalogue: DeactivatableName,
  itemId: string,
): AsyncAction<void> {
  const api = useApi();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showNotice = useNotice();
  return useAsyncAction(async () => {
    await CATALOGUE_ENDPOINTS[catalogue].updateItem(api, {
      path: { id: itemId },
      body: { active: true },
    });
    showNotice("success", t("manage.reactivation.notice"));
    await queryClient.invalidateQueries();
  });
}
