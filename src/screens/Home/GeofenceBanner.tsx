import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import type { LocationFix } from "@/device/location";
import { useCurrentTime } from "@/device/useCurrentTime";
import { computeDistanceOutsideZoneM } from "@/features/location/zoneDistance";
import { useFormatter } from "@/features/session/useSession";
import { useAssignedZone } from "@/features/workerData/useWorkerData";
import { MINUTE_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

/** Indoors, the last position may be from long before the worker arrived. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

interface Props {
  position: LocationFix | null;
  onDuty: boolean;
}

export function GeofenceBanner({ position, onDuty }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const zone = useAssignedZone();
  const nowMs = useCurrentTime();
  if (!zone || !position || nowMs - position.timestampMs > MAX_POSITION_AGE_MS) return null;
  const distanceM = computeDistanceOutsideZoneM(position, zone);
  if (distanceM === null) return null;
  return (
    <Banner
      tone={onDuty ? "danger" : "neutral"}
      icon={MapPinOff}
      title={t("home.outsideZone.title")}
      message={t("home.outsideZone.message", {
        zone: zone.name,
        distance: formatDistance(distanceM),
      })}
    />
  );
}
