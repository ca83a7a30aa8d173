import { type ReactNode, useLayoutEffect, useRef } from "react";

import type { Size } from "@/lib/mapRegion";
import { MAP_COLORS_BY_SCHEME } from "@/theme/mapColors";
import { useTheme } from "@/theme/useTheme";

import { drawRoadNetwork } from "./drawRoadNetwork";
import { drawStreetPlan } from "./drawStreetPlan";
import type { Palette, Scene } from "./grid";
import { computeMetresPerPixel, type Projection, scalePoint, toMercator } from "./projection";

const GRID_ROTATION_DEGREES = -14;
const MAX_STREET_PLAN_METRES_PER_PIXEL = 150;

function drawBaseLayer(
  canvas: HTMLCanvasElement,
  projection: Projection,
  { width, height }: Size,
  palette: Palette,
): void {
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext("2d");
  if (!context) return;
  context.fillStyle = palette.ground;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.setTransform(
    new DOMMatrix()
      .scale(devicePixelRatio)
      .translate(width / 2, height / 2)
      .rotate(GRID_ROTATION_DEGREES),
  );

  const { origin, worldSizePx } = projection;
  const center = new DOMMatrix()
    .rotate(-GRID_ROTATION_DEGREES)
    .transformPoint(scalePoint(toMercator(origin), worldSizePx));
  const scene: Scene = {
    context,
    palette,
    center,
    worldSizePx,
    radiusPx: Math.hypot(width, height) / 2,
  };
  if (computeMetresPerPixel(projection, 0) > MAX_STREET_PLAN_METRES_PER_PIXEL)
    drawRoadNetwork(scene);
  else drawStreetPlan(scene);
}

/** A fictional plan that is computed from the coordinates, so it needs no tiles. */
export function BaseLayer({ projection, size }: { projection: Projection; size: Size }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { scheme } = useTheme();

  useLayoutEffect(() => {
    if (canvasRef.current)
      drawBaseLayer(canvasRef.current, projection, size, MAP_COLORS_BY_SCHEME[scheme]);
  }, [projection, size, scheme]);

  return <canvas ref={canvasRef} />;
}
