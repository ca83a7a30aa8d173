import { type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { type MapMarker, Marker as NativeMarker } from "react-native-maps";

import type { MarkerProps } from "@/device/map";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { toLatLng, toPosition } from "./coordinates";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The time that new content is given to lay out before its final snapshot. */
const SNAPSHOT_DELAY_MS = 250;

/**
 * Google Maps draws a snapshot of `children`. Tracking view changes takes a snapshot on every
 * frame, so it is enabled only briefly after `children` changes.
 */
export function Marker({
  position,
  accessibilityLabel,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  const [drawnChildren, setDrawnChildren] = useState<ReactNode>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking misses a change that needs no layout, such as a new colour.
      if (Platform.OS === "android") markerRef.current?.redraw();
      setDrawnChildren(children);
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <NativeMarker
      ref={markerRef}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={drawnChildren !== children}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toPosition(nativeEvent.coordinate))}
    >
      {/* The snapshot takes the size of the first native child, which must not be flattened. */}
      <View collapsable={false} style={(onPress || onDragEnd) && styles.target}>
        {children}
      </View>
    </NativeMarker>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
