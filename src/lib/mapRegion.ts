import { degreesToRadians, lengthToDegrees } from "@turf/helpers";

import type { Position } from "./geometry";

/** The visible part of a map: its centre and its extent in degrees. */
export interface MapRegion extends Position {
  latDelta: number;
  lngDelta: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Keeps a single position from zooming the map in beyond a few streets. */
const MIN_METRES_PER_POINT = 1.2;
const MIN_CONTENT_SIZE = 24;

/** Returns the region of a map of `size` that shows all `positions` inside `padding`. */
export function fitRegion(positions: Position[], size: Size, padding: Insets): MapRegion {
  const latitudes = positions.map((position) => position.lat);
  const longitudes = positions.map((position) => position.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const longitudeScale = Math.cos(degreesToRadians((south + north) / 2));

  const contentWidth = Math.max(size.width - padding.left - padding.right, MIN_CONTENT_SIZE);
  const contentHeight = Math.max(size.height - padding.top - padding.bottom, MIN_CONTENT_SIZE);
  const latPerPoint = Math.max(
    (north - south) / contentHeight,
    ((east - west) * longitudeScale) / contentWidth,
    lengthToDegrees(MIN_METRES_PER_POINT, "meters"),
  );
  const lngPerPoint = latPerPoint / longitudeScale;

  return {
    lat: (south + north) / 2 + ((padding.top - padding.bottom) / 2) * latPerPoint,
    lng: (west + east) / 2 + ((padding.right - padding.left) / 2) * lngPerPoint,
    latDelta: latPerPoint * size.height,
    lngDelta: lngPerPoint * size.width,
  };
}

/** Returns the south-west and north-east corners of the square around a circle. */
export function getCircleBounds(center: Position, radiusM: number): Position[] {
  const latOffset = lengthToDegrees(radiusM, "meters");
  const lngOffset = latOffset / Math.cos(degreesToRadians(center.lat));
  return [
    { lat: center.lat - latOffset, lng: center.lng - lngOffset },
    { lat: center.lat + latOffset, lng: center.lng + lngOffset },
  ];
}
