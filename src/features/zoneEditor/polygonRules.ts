import { polygon } from "@turf/helpers";
import { kinks } from "@turf/kinks";

import { formatCoordinates, parseCoordinates } from "@/lib/coordinates";
import {
  computeDistanceToEdgeM,
  computePlanarArea,
  listEdges,
  type Position,
  toClosedRing,
} from "@/lib/geometry";

export const VERTEX_LIMITS = { min: 3, max: 200 };
/** About 1 m², in square degrees. Less is the rounding error of collinear vertices. */
const MIN_PLANAR_AREA = 1e-10;

export type PolygonProblem = "tooFewPoints" | "tooManyPoints" | "selfIntersection" | "noArea";

export function findPolygonProblem(vertices: Position[]): PolygonProblem | null {
  if (vertices.length < VERTEX_LIMITS.min) return "tooFewPoints";
  if (vertices.length > VERTEX_LIMITS.max) return "tooManyPoints";
  if (kinks(polygon([toClosedRing(vertices)])).features.length > 0) return "selfIntersection";
  return computePlanarArea(vertices) < MIN_PLANAR_AREA ? "noArea" : null;
}

/** Inserts `position` into the nearest edge, or appends it while there is no polygon yet. */
export function insertVertex(vertices: Position[], position: Position): Position[] {
  const appended = [...vertices, position];
  if (vertices.length < VERTEX_LIMITS.min) return appended;

  // Beyond a corner, both of its edges are equally near, and splitting one may cross the other.
  const candidates = listEdges(vertices)
    .map((edge, index) => ({ index, distanceM: computeDistanceToEdgeM(position, edge) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, 2)
    .map(({ index }) => [...vertices.slice(0, index + 1), position, ...vertices.slice(index + 1)]);
  return (
    candidates.find((candidate) => !findPolygonProblem(candidate)) ?? candidates[0] ?? appended
  );
}

export function formatVertexList(vertices: Position[]): string {
  return vertices.map(formatCoordinates).join("\n");
}

/** Parses one vertex per line. Repeats, such as the closing vertex of a GIS ring, are dropped. */
export function parseVertexList(
  text: string,
): { vertices: Position[] } | { invalidLineNumber: number } {
  const verticesByText = new Map<string, Position>();
  for (const [index, line] of text.split("\n").entries()) {
    if (line.trim() === "") continue;
    const vertex = parseCoordinates(line);
    if (!vertex) return { invalidLineNumber: index + 1 };
    verticesByText.set(formatCoordinates(vertex), vertex);
  }
  return { vertices: [...verticesByText.values()] };
}
