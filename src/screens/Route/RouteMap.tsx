import Scan from "lucide-react-native/icons/scan";
import { memo, type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { MapCanvas, type MapCanvasHandle } from "@/components/MapCanvas";
import { MapLine, MapPin, MapUserPosition } from "@/components/MapOverlays";
import { useDevice } from "@/device/Device";
import type { LocalStop } from "@/features/route/dayRoute";
import { useTranslation } from "@/locales/useTranslation";
import { getStopSymbol } from "@/screens/shared/StopStatusBadge";
import { StopSummary } from "@/screens/shared/StopSummary";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import type { RouteViewProps } from "./routeView";

interface StopPinProps {
  stop: LocalStop;
  selected: boolean;
  onSelect: (storeId: string) => void;
}

const StopPin = memo(function StopPin({ stop, selected, onSelect }: StopPinProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MapPin
      {...getStopSymbol(stop, selected)}
      position={stop}
      zIndex={selected ? 2 : 1}
      accessibilityLabel={t("route.pin", {
        number: stop.seq,
        store: stop.storeName,
        status: t(`route.status.${stop.status}`),
      })}
      onPress={() => onSelect(stop.storeId)}
    />
  );
});

export function RouteMap({ route, estimateByStoreId, position }: RouteViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { available } = useDevice().map;
  const mapRef = useRef<MapCanvasHandle>(null);
  const [pressedStoreId, setPressedStoreId] = useState<string>();
  const { stops, nextStop, openVisit } = route;
  const selectedStoreId = pressedStoreId ?? openVisit?.storeId;
  const selectedStop =
    stops.find((stop) => stop.storeId === selectedStoreId) ?? nextStop ?? stops.at(-1);

  return (
    <>
      <View style={styles.map}>
        <MapCanvas
          ref={mapRef}
          focusPositions={stops}
          focusKey={stops.map((stop) => stop.storeId).join()}
        >
          <MapLine positions={stops} />
          {position && nextStop && <MapLine dashed positions={[position, nextStop]} />}
          {position && <MapUserPosition fix={position} />}
          {stops.map((stop) => (
            <StopPin
              key={stop.storeId}
              stop={stop}
              selected={stop === selectedStop}
              onSelect={setPressedStoreId}
            />
          ))}
        </MapCanvas>
        {available && (
          <View style={styles.control}>
            <IconButton
              floating
              icon={Scan}
              accessibilityLabel={t("route.showWholeRoute")}
              onPress={() => mapRef.current?.showPositions(position ? [position, ...stops] : stops)}
            />
          </View>
        )}
      </View>
      {selectedStop && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          <StopSummary stop={selectedStop} estimate={estimateByStoreId.get(selectedStop.storeId)} />
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  map: { flex: 1, marginTop: SPACING.xs },
  control: { position: "absolute", right: SPACING.md, bottom: SPACING.md },
  panel: {
    flexGrow: 0,
    maxHeight: "60%",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  panelContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.lg },
}));
