import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { useLocationPermissions } from "@/features/location/useLocationPermissions";
import { useSession } from "@/features/session/useSession";
import { useTrackingMode } from "@/features/tracking/useTrackingMode";
import { useTranslation } from "@/locales/useTranslation";
import { LocationPrompt, openLocationDisclosure } from "@/screens/shared/LocationPrompt";

/** Warns of whatever prevents a clock-in, or stops or limits tracking. */
export function TrackingBanner(): ReactNode {
  const { t } = useTranslation();
  const { tracker } = useSession();
  const { problem } = useLocationPermissions();
  const mode = useTrackingMode();

  if (problem) {
    return <LocationPrompt title={mode === "stopped" ? t("tracking.stopped.title") : undefined} />;
  }
  if (mode === "stopped") {
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        title={t("tracking.stopped.title")}
        message={t("tracking.stopped.message")}
        action={{
          label: t("common.retry"),
          onPress: () => tracker.refreshTracking({ restart: true }),
        }}
      />
    );
  }
  if (mode === "foreground") {
    return (
      <Banner
        tone="warning"
        title={t("tracking.limited.title")}
        message={t("tracking.limited.message")}
        action={{ label: t("tracking.limited.action"), onPress: openLocationDisclosure }}
      />
    );
  }
  return null;
}
