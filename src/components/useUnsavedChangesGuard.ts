import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useTranslation } from "@/locales/useTranslation";

import { navigateBack } from "./Header";
import { useConfirmation } from "./useConfirmation";

/** Asks before any back action discards changes. After saving, leave with `leaveScreen`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { leaveScreen: () => void } {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const confirmed =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t("common.unsaved.title"),
        message: t("common.unsaved.message"),
        confirmLabel: t("common.unsaved.discard"),
        cancelLabel: t("common.unsaved.keepEditing"),
        destructive: true,
      }));
    if (confirmed) navigation.dispatch(data.action);
  });

  return {
    leaveScreen() {
      isLeavingAllowed.current = true;
      navigateBack();
    },
  };
}
