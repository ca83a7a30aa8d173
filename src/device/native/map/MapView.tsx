import { type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMapView, { type MapPressEvent, PROVIDER_GOOGLE } from "react-native-maps";

import type { MapViewProps } from "@/device/map";
import type { MapRegion } from "@/lib/mapRegion";
import { useTheme } from "@/theme/useTheme";

import { hasGoogleMapsKey } from "../buildSettings";
import { toMapRegion, toNativeRegion, toPosition } from "./coordinates";
import { MAP_STYLES_BY_SCHEME } from "./mapStyles";

const ANIMATION_DURATION_MS = 350;

export function MapView({
  ref,
  initialRegion,
  interactive,
  bottomInset,
  onPress,
  onRegionChange,
  children,
}: MapViewProps): ReactNode {
  const { scheme } = useTheme();
  const [firstRegion] = useState(initialRegion);
  // Android throws on padding that is set after layout but before the map is ready. Setting it
  // afterwards keeps the zoom, and moves the centre to that of the uncovered part.
  const [paddingEnabled, setPaddingEnabled] = useState(Platform.OS !== "android");
  const mapRef = useRef<NativeMapView>(null);
  const readyRef = useRef(false);
  const pendingRegionRef = useRef<MapRegion>(null);

  // The native map ignores camera commands until it is ready.
  function showRegion(region: MapRegion): void {
    if (readyRef.current) {
      mapRef.current?.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS);
    } else {
      pendingRegionRef.current = region;
    }
  }

  function handleReady(): void {
    // Android repeats this event when the map's screen is attached again.
    if (readyRef.current) return;
    readyRef.current = true;
    setPaddingEnabled(true);
    onRegionChange?.(firstRegion);
    if (pendingRegionRef.current) showRegion(pendingRegionRef.current);
  }

  // Presses on markers and shapes bubble up to this handler, with their own `action`.
  function handlePress({ nativeEvent: { action = "press", coordinate } }: MapPressEvent): void {
    if (action === "press") onPress?.(toPosition(coordinate));
  }

  useImperativeHandle(ref, () => ({ showRegion }));

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={interactive ? "auto" : "none"}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={hasGoogleMapsKey() ? PROVIDER_GOOGLE : undefined}
        initialRegion={toNativeRegion(firstRegion)}
        mapPadding={paddingEnabled ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        customMapStyle={MAP_STYLES_BY_SCHEME[scheme]}
        userInterfaceStyle={scheme}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        onMapReady={handleReady}
        onPress={handlePress}
        onRegionChangeComplete={(region) => onRegionChange?.(toMapRegion(region))}
      >
        {children}
      </NativeMapView>
    </View>
  );
}
