import type { ComponentType, ReactNode, Ref } from "react";

import type { Position } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";

export interface MapViewHandle {
  showRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  /** False for a thumbnail that ignores gestures. */
  interactive: boolean;
  /**
   * The height of the bottom strip that other views cover. The provider's logo and legal link stay
   * above it, and every region describes only the part above it.
   */
  bottomInset: number;
  onPress?: (position: Position) => void;
  /** Called when the map first shows a region, and after each gesture or `showRegion`. */
  onRegionChange?: (region: MapRegion) => void;
  children?: ReactNode;
}

export interface MarkerProps {
  position: Position;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. On a phone, a drag starts with a long press. */
  onDragEnd?: (position: Position) => void;
  /** A view without shadow, centred on `position`. */
  children: ReactNode;
}

export interface PolygonProps {
  vertices: Position[];
  strokeColor: string;
  fillColor: string;
}

export interface PolylineProps {
  positions: Position[];
  color: string;
  dashed?: boolean;
}

export interface CircleProps {
  center: Position;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapService {
  /** False in an Android build without a Google Maps key, where mounting a map would crash. */
  available: boolean;
  /** Fills its parent. The other components are valid only as its descendants. */
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
  Polygon: ComponentType<PolygonProps>;
  Polyline: ComponentType<PolylineProps>;
  Circle: ComponentType<CircleProps>;
}
