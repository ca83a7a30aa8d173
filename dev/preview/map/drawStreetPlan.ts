import { computeNoise } from "../numbers";
import {
  findGridLevel,
  getCellSizePx,
  listVisibleCells,
  listVisibleIndexes,
  type Scene,
} from "./grid";
import type { Point } from "./projection";

const MIN_BLOCK_SIZE_PX = 36;
const MAX_GRID_LEVEL = 24;
const MAX_STREET_SHIFT_PX = 9;

/** Returns a street's coordinate on `axis`. Its irregular shift is the same at every level. */
function locateStreet(scene: Scene, level: number, axis: keyof Point, index: number): number {
  const noise = computeNoise(index * 2 ** (MAX_GRID_LEVEL - level));
  const shift = (2 * noise - 1) * MAX_STREET_SHIFT_PX;
  return index * getCellSizePx(scene, level) - scene.center[axis] + shift;
}

function drawStreets(scene: Scene, level: number, color: string): void {
  const { context, radiusPx } = scene;
  // A street widens continuously as the map zooms in.
  const width = 2 + 2.8 * Math.log2(getCellSizePx(scene, level) / MIN_BLOCK_SIZE_PX);
  context.fillStyle = color;
  for (const axis of ["x", "y"] as const) {
    for (const index of listVisibleIndexes(scene, level, axis)) {
      const start = locateStreet(scene, level, axis, index) - width / 2;
      if (axis === "x") context.fillRect(start, -radiusPx, width, 2 * radiusPx);
      else context.fillRect(-radiusPx, start, 2 * radiusPx, width);
    }
  }
}

function drawParks(scene: Scene, level: number, probability: number): void {
  scene.context.fillStyle = scene.palette.park;
  for (const { column, row } of listVisibleCells(scene, level)) {
    if (computeNoise(level, column, row) >= probability) continue;
    const left = locateStreet(scene, level, "x", column);
    const right = locateStreet(scene, level, "x", column + 1);
    const top = locateStreet(scene, level, "y", row);
    const bottom = locateStreet(scene, level, "y", row + 1);
    scene.context.fillRect(left, top, right - left, bottom - top);
  }
}

/** Draws city blocks from the finest grid to the coarsest, so that wider streets lie on top. */
export function drawStreetPlan(scene: Scene): void {
  const { street, avenue } = scene.palette;
  const level = findGridLevel(scene, MIN_BLOCK_SIZE_PX);
  drawParks(scene, level, 0.012);
  drawStreets(scene, level, street);
  drawParks(scene, level - 1, 0.05);
  drawStreets(scene, level - 1, street);
  drawStreets(scene, level - 2, street);
  drawStreets(scene, level - 3, avenue);
}
