import { degreesToRadians, radiansToDegrees } from "@turf/helpers";
import { createContext } from "react";

import type { Position } from "@/lib/geometry";
import type { MapRegion, Size } from "@/lib/mapRegion";
import { useRequiredContext } from "@/lib/useRequiredContext";

const EQUATOR_LENGTH_M = 40_075_017;
const MIN_WORLD_SIZE_PX = 2 ** 10;
const MAX_WORLD_SIZE_PX = 2 ** 28;

export interface Point {
  x: number;
  y: number;
}

/** A Web Mercator projection whose pixel coordinates are (0, 0) at `origin`. */
export interface Projection {
  origin: Position;
  /** The length of the equator on screen. */
  worldSizePx: number;
}

export const ZERO_POINT: Point = { x: 0, y: 0 };

export const ProjectionContext = createContext<Projection | null>(null);

export function useProjection(): Projection {
  return useRequiredContext(ProjectionContext, "ProjectionContext");
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

/** Returns coordinates in equator lengths east and south of latitude 0, longitude 0. */
export function toMercator({ lat, lng }: Position): Point {
  return { x: lng / 360, y: -Math.asinh(Math.tan(degreesToRadians(lat))) / (2 * Math.PI) };
}

export function projectPosition({ origin, worldSizePx }: Projection, position: Position): Point {
  const offset = addPoints(toMercator(position), scalePoint(toMercator(origin), -1));
  return scalePoint(offset, worldSizePx);
}

export function unprojectPoint({ origin, worldSizePx }: Projection, point: Point): Position {
  const { x, y } = addPoints(toMercator(origin), scalePoint(point, 1 / worldSizePx));
  return { lat: radiansToDegrees(Math.atan(Math.sinh(-y * 2 * Math.PI))), lng: x * 360 };
}

export function computeMetresPerPixel({ worldSizePx }: Projection, latitude: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(degreesToRadians(latitude))) / worldSizePx;
}

/** Moves the map's content by `offset` pixels. */
export function panProjection(projection: Projection, offset: Point): Projection {
  return { ...projection, origin: unprojectPoint(projection, scalePoint(offset, -1)) };
}

/** Magnifies by `factor`, keeping the position under `anchor` in place. */
export function zoomProjection(projection: Projection, factor: number, anchor: Point): Projection {
  const worldSizePx = Math.min(
    Math.max(projection.worldSizePx * factor, MIN_WORLD_SIZE_PX),
    MAX_WORLD_SIZE_PX,
  );
  return panProjection({ origin: unprojectPoint(projection, anchor), worldSizePx }, anchor);
}

/** Returns the largest projection, centred on `region`, at which it fits inside `size`. */
export function fitProjection({ lat, lng, latDelta, lngDelta }: MapRegion, size: Size): Projection {
  const pixelsPerDegree = Math.min(
    size.width / lngDelta,
    (size.height / latDelta) * Math.cos(degreesToRadians(lat)),
  );
  return { origin: { lat, lng }, worldSizePx: Math.min(pixelsPerDegree * 360, MAX_WORLD_SIZE_PX) };
}

export function computeRegion({ origin, worldSizePx }: Projection, size: Size): MapRegion {
  const degreesPerPixel = 360 / worldSizePx;
  return {
    ...origin,
    latDelta: size.height * degreesPerPixel * Math.cos(degreesToRadians(origin.lat)),
    lngDelta: size.width * degreesPerPixel,
  };
}
