import {
  type MouseEvent,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type WheelEvent,
} from "react";
import { StyleSheet, View } from "react-native";

import type { MapViewProps } from "@/device/map";
import type { MapRegion, Size } from "@/lib/mapRegion";

import { BaseLayer } from "./BaseLayer";
import styles from "./map.module.css";
import {
  computeRegion,
  fitProjection,
  panProjection,
  type Point,
  ProjectionContext,
  unprojectPoint,
  zoomProjection,
} from "./projection";
import { useDrag } from "./useDrag";

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** Returns the pointer's coordinates relative to the centre of the map. */
function getEventPoint({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

/** React's wheel listeners are passive, so they cannot keep an ancestor from scrolling. */
function preventWheelScrolling(element: HTMLElement | null): void {
  element?.addEventListener("wheel", (event) => event.preventDefault(), { passive: false });
}

interface SizedMapProps extends Omit<MapViewProps, "ref" | "initialRegion"> {
  size: Size;
  /** Shown at first, and again whenever its identity changes. */
  requestedRegion: MapRegion;
}

function SizedMap({
  size,
  requestedRegion,
  interactive,
  bottomInset,
  onPress,
  onRegionChange,
  children,
}: SizedMapProps): ReactNode {
  // A projection is centred on the whole map, and a region on its uncovered part.
  const uncoveredSize = { width: size.width, height: size.height - bottomInset };
  const requestedProjection = panProjection(fitProjection(requestedRegion, uncoveredSize), {
    x: 0,
    y: -bottomInset / 2,
  });
  const [projection, setProjection] = useState(requestedProjection);
  const [appliedRegion, setAppliedRegion] = useState(requestedRegion);
  if (appliedRegion !== requestedRegion) {
    setAppliedRegion(requestedRegion);
    setProjection(requestedProjection);
  }

  const { offset, handlers } = useDrag({
    onTap: (event) => onPress?.(unprojectPoint(projection, getEventPoint(event))),
    onDragEnd: (finalOffset) => setProjection(panProjection(projection, finalOffset)),
  });

  const pannedProjection = useMemo(() => panProjection(projection, offset), [projection, offset]);

  function handleWheel(event: WheelEvent): void {
    const factor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    const anchor = getEventPoint(event);
    setProjection((current) => zoomProjection(current, factor, anchor));
  }

  const reportRegion = useEffectEvent(() => {
    const uncoveredProjection = panProjection(projection, { x: 0, y: bottomInset / 2 });
    onRegionChange?.(computeRegion(uncoveredProjection, uncoveredSize));
  });
  useEffect(() => {
    reportRegion();
  }, [projection, size.width, size.height]);

  // A pan in progress only translates the overlay layer, so no marker renders until it ends.
  return (
    <div
      ref={preventWheelScrolling}
      data-testid="map"
      data-interactive={interactive}
      className={styles.map}
      onWheel={handleWheel}
      {...handlers}
    >
      <BaseLayer projection={pannedProjection} size={size} />
      <div className={styles.overlays} style={{ translate: `${offset.x}px ${offset.y}px` }}>
        <ProjectionContext value={projection}>{children}</ProjectionContext>
      </div>
    </div>
  );
}

export function MapView({ ref, initialRegion, ...mapProps }: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const [requestedRegion, setRequestedRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ showRegion: (region) => setRequestedRegion({ ...region }) }));

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another one has no size.
        if (layout.height > 0) setSize(layout);
      }}
    >
      {size && <SizedMap size={size} requestedRegion={requestedRegion} {...mapProps} />}
    </View>
  );
}
