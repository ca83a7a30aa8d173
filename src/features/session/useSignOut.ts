import { useConfirmation } from "@/components/useConfirmation";
import { useDuty } from "@/features/attendance/useDuty";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSyncState } from "@/features/sync/useSyncState";
import { useTranslation } from "@/locales/useTranslation";

import { useServices } from "./services";

/** Signs out after a confirmation, which warns of unsent records and of an open shift. */
export function useSignOut(): AsyncAction<void> {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const requestConfirmation = useConfirmation();
  const unsentCount = useSyncState().unsentRecords.length;
  const onDuty = useDuty().status === "on_duty";

  return useAsyncAction(async () => {
    const warnings: string[] = [];
    if (unsentCount > 0) warnings.push(t("settings.signOut.unsent", { count: unsentCount }));
    if (onDuty) warnings.push(t("settings.signOut.onDuty"));

    const confirmed = await requestConfirmation({
      title: t("settings.signOut.title"),
      message: warnings.length > 0 ? warnings.join("\n\n") : t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.action"),
      destructive: true,
    });
    if (confirmed) await sessionManager.signOut();
  });
}
