import { createContext, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import type { MapService, MapViewProps, MarkerProps } from "@/device/map";
import { useRequiredContext } from "@/lib/useRequiredContext";

const MapViewContext = createContext<true | null>(null);

/** Tap it with `fireEvent.press(screen.getByTestId("map"), position)`. */
function MapView({ ref, initialRegion, children, ...props }: MapViewProps) {
  const [region, showRegion] = useState(initialRegion);
  const reportRegion = useEffectEvent(() => props.onRegionChange?.(region));
  useEffect(() => void reportRegion(), [region]);
  useImperativeHandle(ref, () => ({ showRegion }));
  return (
    <View testID="map" {...{ ...props, region }}>
      <MapViewContext value>{children}</MapViewContext>
    </View>
  );
}

/** Drag it with `fireEvent(marker, "dragEnd", position)`. */
function Marker({ onPress, ...props }: MarkerProps) {
  useRequiredContext(MapViewContext, "MapView");
  // Always handles the press, so that it never reaches the map beneath.
  return (
    <Pressable
      testID="map-marker"
      role={onPress ? "button" : "img"}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}

function createShape(testID: string) {
  return function Shape(props: object) {
    useRequiredContext(MapViewContext, "MapView");
    return <View testID={testID} {...props} />;
  };
}

/** Every element exposes its props, such as `region`, `position` and `vertices`, to assertions. */
export function createMap(): MapService {
  return {
    available: true,
    MapView,
    Marker,
    Polygon: createShape("map-polygon"),
    Polyline: createShape("map-polyline"),
    Circle: createShape("map-circle"),
  };
}
