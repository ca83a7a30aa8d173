import { useCallback } from "react";

import { useDevice } from "@/device/Device";
import type { Confirmation } from "@/device/system";
import { useTranslation } from "@/locales/useTranslation";

type ConfirmationRequest = Omit<Confirmation, "cancelLabel"> & { cancelLabel?: string };

/** Returns a function that shows the native confirmation dialog and resolves to the answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { system } = useDevice();
  const { t } = useTranslation();
  return useCallback(
    (request) => system.showConfirmation({ cancelLabel: t("common.cancel"), ...request }),
    [system, t],
  );
}
