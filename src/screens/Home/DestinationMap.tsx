import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MapCanvas } from "@/components/MapCanvas";
import { MapLine, MapPin, MapUserPosition } from "@/components/MapOverlays";
import { useDevice } from "@/device/Device";
import type { LocationFix } from "@/device/location";
import type { Position } from "@/lib/geometry";
import { CARD_PADDING } from "@/theme/metrics";

const MAP_PADDING = { top: 26, bottom: 26 };

interface Props {
  destination: Position;
  name: string;
  pinContent: string | LucideIcon;
  position: LocationFix | null;
}

/** A thumbnail of the worker's position and a store, along the top edge of a card. */
export const DestinationMap = memo(function DestinationMap({
  destination,
  name,
  pinContent,
  position,
}: Props): ReactNode {
  const { available } = useDevice().map;
  if (!available) return null;

  const positions = position ? [position, destination] : [destination];
  return (
    <MapCanvas
      interactive={false}
      focusPositions={positions}
      focusKey={positions.map(({ lat, lng }) => `${lat},${lng}`).join()}
      padding={MAP_PADDING}
      style={styles.map}
    >
      {position && <MapLine dashed positions={positions} />}
      {position && <MapUserPosition fix={position} />}
      <MapPin position={destination} content={pinContent} accessibilityLabel={name} zIndex={1} />
    </MapCanvas>
  );
});

const styles = StyleSheet.create({
  map: { height: 116, marginTop: -CARD_PADDING, marginHorizontal: -CARD_PADDING },
});
