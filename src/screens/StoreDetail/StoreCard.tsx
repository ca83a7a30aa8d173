import StoreIcon from "lucide-react-native/icons/store";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Store } from "@/api/generated";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { MapCanvas } from "@/components/MapCanvas";
import { MapCircle, MapPin, MapUserPosition } from "@/components/MapOverlays";
import { Text } from "@/components/Text";
import { useCurrentPosition } from "@/features/location/useCurrentPosition";
import { useFormatter } from "@/features/session/useSession";
import { computeDistanceM } from "@/lib/geometry";
import { getCircleBounds } from "@/lib/mapRegion";
import { useTranslation } from "@/locales/useTranslation";
import { DirectionsButton } from "@/screens/shared/DirectionsButton";
import { CARD_PADDING } from "@/theme/metrics";

const MAP_PADDING = { top: 20, bottom: 20 };

/** Where the store is: its map with the check-in radius, its address and its distance. */
export const StoreCard = memo(function StoreCard({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const position = useCurrentPosition();
  const fullAddress = [store.address, store.city].filter(Boolean).join(", ");

  return (
    <Card>
      <MapCanvas
        interactive={false}
        focusPositions={getCircleBounds(store, store.radiusM)}
        focusKey={`${store.lat},${store.lng},${store.radiusM}`}
        padding={MAP_PADDING}
        style={styles.map}
      >
        <MapCircle center={store} radiusM={store.radiusM} />
        {position && <MapUserPosition fix={position} />}
        <MapPin position={store} content={StoreIcon} accessibilityLabel={store.name} zIndex={1} />
      </MapCanvas>
      <Column gap="xxs">
        {store.chain !== "" && (
          <Text variant="overline" color="textMuted">
            {store.chain}
          </Text>
        )}
        <Text role="heading" variant="heading">
          {store.name}
        </Text>
        {fullAddress !== "" && (
          <Text selectable color="textSecondary">
            {fullAddress}
          </Text>
        )}
      </Column>
      <Row wrap gap="md">
        {position && (
          <Column accessible style={styles.distance}>
            <Text variant="subheading">{formatDistance(computeDistanceM(position, store))}</Text>
            <Text variant="caption" color="textMuted">
              {t("stores.detail.fromYou")}
            </Text>
          </Column>
        )}
        <DirectionsButton destination={store} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  map: { height: 150, marginTop: -CARD_PADDING, marginHorizontal: -CARD_PADDING },
  distance: { flexGrow: 3 },
});
