import { useNotice } from "@/components/Notice";
import { useConfirmation } from "@/components/useConfirmation";
import type { LocationFix, LocationService } from "@/device/location";
import { isAccurateFix } from "@/features/location/fixes";
import { findLocationProblem, type LocationProblem } from "@/features/location/locationProblem";
import { FIX_TIMEOUT_MS } from "@/features/location/useCurrentFix";
import { watchFreshFixes } from "@/features/location/useFixWatcher";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

/** Resolves to null after `FIX_TIMEOUT_MS`. */
function waitForFix(
  location: LocationService,
  accuracyRequired: boolean,
): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWait(null), FIX_TIMEOUT_MS);
    const unsubscribe = watchFreshFixes(location, (fix) => {
      if (!accuracyRequired || isAccurateFix(fix)) finishWait(fix);
    });

    function finishWait(fix: LocationFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}

interface Options {
  /** True when the position will be saved, false when it only moves a map. */
  accuracyRequired: boolean;
  onFound: (fix: LocationFix) => void;
}

/** Reads an admin's position once. It asks for the permission and explains its own failures. */
export function usePositionLookup({ accuracyRequired, onFound }: Options): AsyncAction<void> {
  const { device, locationPermissions } = useSession();
  const { t } = useTranslation();
  const showNotice = useNotice();
  const requestConfirmation = useConfirmation();

  async function offerSettings(problem: LocationProblem): Promise<void> {
    const confirmed = await requestConfirmation({
      title: t("manage.position.blockedTitle"),
      message: t("manage.position.blockedMessage"),
      confirmLabel: t("common.openSettings"),
    });
    if (!confirmed) return;
    if (problem === "servicesDisabled") await device.system.openLocationSettings();
    else await device.system.openSettings();
  }

  return useAsyncAction(async () => {
    await device.location.requestForegroundPermission();
    const problem = findLocationProblem(await locationPermissions.refreshPermissions());
    if (problem && (accuracyRequired || problem !== "approximate")) return offerSettings(problem);

    const fix = await waitForFix(device.location, accuracyRequired);
    if (fix) onFound(fix);
    else showNotice("error", t("manage.position.failedTitle"), t("manage.position.failedMessage"));
  });
}
