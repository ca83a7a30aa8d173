import StoreIcon from "lucide-react-native/icons/store";
import { memo, type ReactNode, useState } from "react";

import type { Store } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Column } from "@/components/Layout";
import { MapCanvas } from "@/components/MapCanvas";
import { MapCircle, MapLine, MapPin, MapUserPosition } from "@/components/MapOverlays";
import { useMapScreenInsets } from "@/components/MapScreen";
import { useDevice } from "@/device/Device";
import type { LocationFix } from "@/device/location";
import { useFormatter } from "@/features/session/useSession";
import { measureProximity } from "@/features/visits/checkInRules";
import { getCircleBounds } from "@/lib/mapRegion";

/** The map is framed again each time the distance changes by this much. */
const FOCUS_STEP_M = 100;
/** A shorter map would draw the store and the position on top of each other. */
const MIN_OVERVIEW_HEIGHT = 240;

interface Props {
  store: Store;
  fix: LocationFix | null;
}

export const CheckInMap = memo(function CheckInMap({ store, fix }: Props): ReactNode {
  const { formatDistance } = useFormatter();
  const { Marker } = useDevice().map;
  const mapInsets = useMapScreenInsets();
  // The panel grows when it asks for a reason, which would push the positions out of view.
  const [height, setHeight] = useState(0);
  const { distanceM, far } = measureProximity(fix ?? store, store);
  const storeBounds = getCircleBounds(store, store.radiusM);
  const overview = fix ? [fix, ...storeBounds] : storeBounds;

  return (
    <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MapCanvas
        focusPositions={height < MIN_OVERVIEW_HEIGHT ? [store] : overview}
        focusKey={[Math.round(distanceM / FOCUS_STEP_M), height].join()}
        {...mapInsets}
      >
        <MapCircle center={store} radiusM={store.radiusM} />
        {fix && <MapUserPosition fix={fix} />}
        <MapPin position={store} content={StoreIcon} accessibilityLabel={store.name} />
        {fix && far && (
          <>
            <MapLine positions={[fix, store]} color="warning" dashed />
            <Marker
              position={{ lat: (fix.lat + store.lat) / 2, lng: (fix.lng + store.lng) / 2 }}
              accessibilityLabel={formatDistance(distanceM)}
            >
              <Badge tone="warning" label={formatDistance(distanceM)} />
            </Marker>
          </>
        )}
      </MapCanvas>
    </Column>
  );
});
