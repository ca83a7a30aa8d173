import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { distance } from "@turf/distance";
import { lineString, polygon } from "@turf/helpers";
import { pointToLineDistance } from "@turf/point-to-line-distance";

export interface Position {
  lat: number;
  lng: number;
}

function toCoordinates({ lat, lng }: Position): number[] {
  return [lng, lat];
}

/** Returns a GeoJSON linear ring, which repeats its first vertex at the end. */
export function toClosedRing(vertices: Position[]): number[][] {
  return [...vertices, ...vertices.slice(0, 1)].map(toCoordinates);
}

/** Returns the haversine distance, with the same Earth radius as the server. */
export function computeDistanceM(origin: Position, destination: Position): number {
  return distance(toCoordinates(origin), toCoordinates(destination), { units: "meters" });
}

/** A position on the edge is inside. */
export function isInsidePolygon(position: Position, vertices: Position[]): boolean {
  return booleanPointInPolygon(toCoordinates(position), polygon([toClosedRing(vertices)]));
}

export function computeDistanceToEdgeM(position: Position, vertices: Position[]): number {
  return pointToLineDistance(toCoordinates(position), lineString(toClosedRing(vertices)), {
    units: "meters",
  });
}
