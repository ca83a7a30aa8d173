import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import {
  Circle as NativeCircle,
  Polygon as NativePolygon,
  Polyline as NativePolyline,
} from "react-native-maps";

import type { CircleProps, PolygonProps, PolylineProps } from "@/device/map";

import { hasGoogleMapsKey } from "../buildSettings";
import { toLatLng } from "./coordinates";

const OUTLINE_WIDTH = 2;
const LINE_WIDTH = 4;
const DASH_PATTERN_POINTS = [4, 8];
const DASH_PATTERN_METRES = [40, 40];

/** The unit is pixels on Android, metres in Google Maps for iOS, and points in Apple Maps. */
function getDashPattern(): number[] {
  if (Platform.OS === "android") {
    return DASH_PATTERN_POINTS.map((length) => PixelRatio.getPixelSizeForLayoutSize(length));
  }
  return hasGoogleMapsKey() ? DASH_PATTERN_METRES : DASH_PATTERN_POINTS;
}

export function Polygon({ vertices, ...colors }: PolygonProps): ReactNode {
  if (vertices.length < 3) return null;
  return (
    <NativePolygon
      {...colors}
      coordinates={vertices.map(toLatLng)}
      strokeWidth={OUTLINE_WIDTH}
      tappable={false}
    />
  );
}

export function Polyline({ positions, color, dashed = false }: PolylineProps): ReactNode {
  if (positions.length < 2) return null;
  return (
    <NativePolyline
      // The native views cannot remove a dash pattern.
      key={String(dashed)}
      coordinates={positions.map(toLatLng)}
      strokeColor={color}
      strokeWidth={LINE_WIDTH}
      lineDashPattern={dashed ? getDashPattern() : undefined}
      lineJoin="round"
      tappable={false}
    />
  );
}

export function Circle({ center, radiusM, ...colors }: CircleProps): ReactNode {
  return (
    <NativeCircle
      {...colors}
      center={toLatLng(center)}
      radius={radiusM}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}
