import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactNode, useEffect } from "react";

import { Banner } from "@/components/Banner";
import { useDevice } from "@/device/Device";
import { useLocationPermissions } from "@/features/location/useLocationPermissions";
import { SECOND_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

const SERVICES_POLL_INTERVAL_MS = 3 * SECOND_MS;

export function openLocationDisclosure(): void {
  router.navigate("/location-disclosure");
}

/** Explains why there can be no accurate position and offers the remedy, or renders nothing. */
export function LocationPrompt({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { problem, refreshPermissions } = useLocationPermissions();

  useEffect(() => {
    if (problem !== "servicesDisabled") return;
    // Android's quick settings switch location on while the app stays in the foreground.
    const timer = setInterval(refreshPermissions, SERVICES_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [problem, refreshPermissions]);

  if (!problem) return null;
  const openSettings =
    problem === "servicesDisabled" ? system.openLocationSettings : system.openSettings;
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={title ?? t(`permissions.problems.${problem}.title`)}
      message={t(`permissions.problems.${problem}.message`)}
      action={
        problem === "undetermined"
          ? { label: t("permissions.allowLocation"), onPress: openLocationDisclosure }
          : { label: t("common.openSettings"), onPress: openSettings }
      }
    />
  );
}
