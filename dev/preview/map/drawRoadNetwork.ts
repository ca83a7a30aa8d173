import { computeNoise, listIntegers } from "../numbers";
import { findGridLevel, getCell, getCellSizePx, listVisibleCells, type Scene } from "./grid";
import type { Point } from "./projection";

const MIN_TOWN_SPACING_PX = 60;
const ROAD_PROBABILITY = 0.8;
const CIRCLES_PER_AREA = 7;

function locateTown(scene: Scene, level: number, column: number, row: number): Point {
  const { x, y } = getCell(scene, level, column, row);
  const rangePx = getCellSizePx(scene, level) * 0.7;
  return {
    x: x + computeNoise(column, row, 1) * rangePx,
    y: y + computeNoise(column, row, 2) * rangePx,
  };
}

/** Draws forests or lakes, each as a cluster of overlapping circles. */
function drawAreas(scene: Scene, level: number, color: string, probability: number): void {
  const { context } = scene;
  const cellSizePx = getCellSizePx(scene, level);
  context.fillStyle = color;
  for (const { column, row, x, y } of listVisibleCells(scene, level)) {
    if (computeNoise(level, column, row) >= probability) continue;
    for (const index of listIntegers(1, CIRCLES_PER_AREA)) {
      const centerX = x + computeNoise(column, row, index, 1) * cellSizePx * 0.6;
      const centerY = y + computeNoise(column, row, index, 2) * cellSizePx * 0.45;
      context.beginPath();
      context.arc(centerX, centerY, cellSizePx * 0.22, 0, 2 * Math.PI);
      context.fill();
    }
  }
}

function drawRoads(scene: Scene, level: number, color: string, width: number): void {
  const { context } = scene;
  const roads = new Path2D();
  const towns = new Path2D();
  for (const { column, row } of listVisibleCells(scene, level)) {
    const town = locateTown(scene, level, column, row);
    towns.moveTo(town.x, town.y);
    towns.arc(town.x, town.y, width * 1.6, 0, 2 * Math.PI);

    const neighbors = [
      locateTown(scene, level, column + 1, row),
      locateTown(scene, level, column, row + 1),
    ];
    for (const [index, { x, y }] of neighbors.entries()) {
      const noise = computeNoise(column, row, index, level);
      if (noise >= ROAD_PROBABILITY) continue;
      const bendPx = (noise - ROAD_PROBABILITY / 2) * getCellSizePx(scene, level) * 0.5;
      roads.moveTo(town.x, town.y);
      roads.quadraticCurveTo((town.x + x) / 2 + bendPx, (town.y + y) / 2 + bendPx, x, y);
    }
  }
  Object.assign(context, { strokeStyle: color, fillStyle: color, lineWidth: width });
  context.stroke(roads);
  context.fill(towns);
}

/** Draws towns and the roads between them, for scales at which streets would be invisible. */
export function drawRoadNetwork(scene: Scene): void {
  const { park, water, street, avenue } = scene.palette;
  const level = findGridLevel(scene, MIN_TOWN_SPACING_PX);
  drawAreas(scene, level - 1, park, 0.3);
  drawAreas(scene, level, water, 0.04);
  drawRoads(scene, level, street, 2.5);
  drawRoads(scene, level - 2, avenue, 5);
}
