import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";

import type { Zone } from "@/api/generated";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { AccurateFix } from "@/features/location/fixes";
import { computeDistanceOutsideZoneM } from "@/features/location/zoneDistance";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  zone: Zone | undefined;
  fix: AccurateFix;
}

export function ZoneStatusRow({ zone, fix }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distanceM = zone ? computeDistanceOutsideZoneM(fix, zone) : null;
  const accuracyText = t("attendance.accuracy", { accuracy: formatDistance(fix.accuracyM) });

  if (distanceM === null) {
    return (
      <ListRow
        leading={<IconTile icon={MapPin} tone="success" />}
        title={t(zone ? "attendance.insideZone" : "attendance.positionFound")}
        subtitle={accuracyText}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={MapPinOff} tone="warning" />}
      title={t("attendance.outsideZone", { distance: formatDistance(distanceM) })}
      subtitle={accuracyText}
      footer={
        <Text variant="caption" color="warning">
          {t("attendance.outsideZoneNote")}
        </Text>
      }
    />
  );
}
