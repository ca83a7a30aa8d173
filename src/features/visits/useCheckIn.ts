import { useState } from "react";

import type { Store } from "@/api/generated";
import { useNotice } from "@/components/Notice";
import type { LocationFix } from "@/device/location";
import { isFreshFix } from "@/features/location/fixes";
import { type CurrentFix, useCurrentFix } from "@/features/location/useCurrentFix";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { measureProximity } from "./checkInRules";
import { saveCheckIn } from "./visitRecords";

export interface CheckInState {
  currentFix: CurrentFix;
  /** The position that a check-in would save, or null while there is none. */
  fix: LocationFix | null;
  /** Keeps its value while the position is searched again, so that typing is not interrupted. */
  reasonRequired: boolean;
  /** Takes the far reason. */
  checkIn: AsyncAction<string>;
}

/**
 * Unlike a clock-in, a check-in accepts a weak fix: stores are indoors, and a wrong distance costs
 * only a reason. A fix without any accuracy is not a position.
 */
function selectUsableFix({ status, fix }: CurrentFix): LocationFix | null {
  return status === "blocked" || fix?.accuracyM === null ? null : fix;
}

export function useCheckIn(store: Store): CheckInState {
  const { t } = useTranslation();
  const session = useSession();
  const showNotice = useNotice();
  const currentFix = useCurrentFix();
  const fix = selectUsableFix(currentFix);

  const [reasonRequired, setReasonRequired] = useState(false);
  const far = fix ? measureProximity(fix, store).far : reasonRequired;
  if (far !== reasonRequired) setReasonRequired(far);

  const checkIn = useAsyncAction(async (farReason: string) => {
    if (!fix || !isFreshFix(fix, Date.now())) {
      currentFix.retryFix();
      return showNotice("error", t("common.saveFailed"), t("attendance.staleFix"));
    }
    if (await saveCheckIn(session, store, fix, farReason)) {
      showNotice("success", t("visit.checkIn.saved"));
    }
  });

  return { currentFix, fix, reasonRequired, checkIn };
}
