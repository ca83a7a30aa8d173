import type { MAP_COLORS_BY_SCHEME } from "@/theme/mapColors";

import { listIntegers } from "../numbers";
import type { Point } from "./projection";

export type Palette = typeof MAP_COLORS_BY_SCHEME.light;

/** The visible part of the plane, drawn on a context whose (0, 0) is the centre of the map. */
export interface Scene {
  context: CanvasRenderingContext2D;
  palette: Palette;
  /** The centre of the map, in pixels from the origin of every grid. */
  center: Point;
  worldSizePx: number;
  /** Half the diagonal of the map. */
  radiusPx: number;
}

/** A grid square, with its top left corner in the coordinates of the scene's context. */
export interface Cell extends Point {
  column: number;
  row: number;
}

/** Returns the finest grid level whose cells measure at least `minCellSizePx`. */
export function findGridLevel({ worldSizePx }: Scene, minCellSizePx: number): number {
  return Math.floor(Math.log2(worldSizePx / minCellSizePx));
}

/** The grid of `level` divides the equator into 2 ** level cells. */
export function getCellSizePx({ worldSizePx }: Scene, level: number): number {
  return worldSizePx / 2 ** level;
}

export function listVisibleIndexes(scene: Scene, level: number, axis: keyof Point): number[] {
  const cellSizePx = getCellSizePx(scene, level);
  return listIntegers(
    Math.floor((scene.center[axis] - scene.radiusPx) / cellSizePx) - 1,
    Math.ceil((scene.center[axis] + scene.radiusPx) / cellSizePx),
  );
}

export function getCell(scene: Scene, level: number, column: number, row: number): Cell {
  const cellSizePx = getCellSizePx(scene, level);
  return {
    column,
    row,
    x: column * cellSizePx - scene.center.x,
    y: row * cellSizePx - scene.center.y,
  };
}

export function listVisibleCells(scene: Scene, level: number): Cell[] {
  const rows = listVisibleIndexes(scene, level, "y");
  return listVisibleIndexes(scene, level, "x").flatMap((column) =>
    rows.map((row) => getCell(scene, level, column, row)),
  );
}
