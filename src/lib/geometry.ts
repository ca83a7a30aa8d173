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

/** Like `isInsidePolygon` for each item, but builds the polygon only once. */
export function filterInsidePolygon<Item extends Position>(
  items: Item[],
  vertices: Position[],
): Item[] {
  const area = polygon([toClosedRing(vertices)]);
  return items.filter((item) => booleanPointInPolygon(toCoordinates(item), area));
}

/** Returns the area in square degrees, which is how the server compares overlapping zones. */
export function computePlanarArea(vertices: Position[]): number {
  const signedArea = listEdges(vertices).reduce(
    (sum, [start, end]) => sum + ((end.lng - start.lng) * (end.lat + start.lat)) / 2,
    0,
  );
  return Math.abs(signedArea);
}

/** Edge `n` starts at vertex `n`, and the last edge closes the polygon. */
export function listEdges(vertices: Position[]): [start: Position, end: Position][] {
  return vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length] ?? start]);
}

export function computeDistanceToEdgeM(position: Position, vertices: Position[]): number {
  return pointToLineDistance(toCoordinates(position), lineString(toClosedRing(vertices)), {
    units: "meters",
  });
}
