import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { VisitDetail } from "@/api/generated";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MapCanvas } from "@/components/MapCanvas";
import { MapCircle, MapLine, MapPin } from "@/components/MapOverlays";
import { Text } from "@/components/Text";
import { MAX_ACCURACY_M } from "@/features/location/fixes";
import { useFormatter } from "@/features/session/useSession";
import { getCircleBounds } from "@/lib/mapRegion";
import { getInitials } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { QuotedReason } from "@/screens/shared/QuotedReason";
import { CARD_PADDING, SPACING } from "@/theme/metrics";

const MAP_PADDING = { top: SPACING.xl, bottom: SPACING.xl };

/** Where the worker stood at check-in, relative to the store. */
export function CheckInCard({ visit }: { visit: VisitDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const storePosition = { lat: visit.storeLat, lng: visit.storeLng };
  const checkInPosition = { lat: visit.checkInLat, lng: visit.checkInLng };
  const tone = visit.far ? "warning" : "success";
  const accuracyM = Math.ceil(visit.checkInAccuracyM ?? 0);

  return (
    <Card style={styles.card}>
      <MapCanvas
        interactive={false}
        focusPositions={[checkInPosition, ...getCircleBounds(storePosition, visit.storeRadiusM)]}
        padding={MAP_PADDING}
        style={styles.map}
      >
        <MapCircle center={storePosition} radiusM={visit.storeRadiusM} />
        <MapLine dashed color={tone} positions={[checkInPosition, storePosition]} />
        <MapPin content={Store} position={storePosition} accessibilityLabel={visit.storeName} />
        <MapPin
          content={getInitials(visit.userName)}
          tone={tone}
          position={checkInPosition}
          zIndex={1}
          accessibilityLabel={t("visitDetail.checkInPosition")}
        />
      </MapCanvas>
      <View style={styles.caption}>
        <ListRow
          leading={<IconTile icon={visit.far ? MapPinOff : MapPinCheck} tone={tone} />}
          title={t("visitDetail.distance", { distance: formatDistance(visit.distanceM) })}
          subtitle={visit.far && !visit.farReason ? t("visitDetail.noFarReason") : undefined}
          footer={
            <>
              <QuotedReason reason={visit.farReason} />
              {accuracyM > MAX_ACCURACY_M && (
                <Text variant="caption" color="warning">
                  {t("visitDetail.weakSignal", { accuracy: formatDistance(accuracyM) })}
                </Text>
              )}
            </>
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: { height: 160 },
  caption: { paddingHorizontal: CARD_PADDING },
});
