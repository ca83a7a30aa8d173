import type { ReactNode } from "react";

import type { CircleProps, PolygonProps, PolylineProps } from "@/device/map";
import type { Position } from "@/lib/geometry";

import styles from "./map.module.css";
import { computeMetresPerPixel, projectPosition, useProjection } from "./projection";

function useSvgPoints(positions: Position[]): string {
  const projection = useProjection();
  return positions
    .map((position) => projectPosition(projection, position))
    .map(({ x, y }) => `${x},${y}`)
    .join(" ");
}

function Shape({ children }: { children: ReactNode }): ReactNode {
  return (
    <svg aria-hidden className={styles.shape}>
      {children}
    </svg>
  );
}

export function Polygon({ vertices, strokeColor, fillColor }: PolygonProps): ReactNode {
  const points = useSvgPoints(vertices);
  return (
    <Shape>
      <polygon points={points} stroke={strokeColor} strokeWidth={2} fill={fillColor} />
    </Shape>
  );
}

export function Polyline({ positions, color, dashed }: PolylineProps): ReactNode {
  const points = useSvgPoints(positions);
  return (
    <Shape>
      <polyline
        points={points}
        stroke={color}
        strokeWidth={4}
        strokeDasharray={dashed ? "2 9" : undefined}
        fill="none"
      />
    </Shape>
  );
}

export function Circle({ center, radiusM, strokeColor, fillColor }: CircleProps): ReactNode {
  const projection = useProjection();
  const { x, y } = projectPosition(projection, center);
  const radiusPx = radiusM / computeMetresPerPixel(projection, center.lat);
  return (
    <Shape>
      <circle cx={x} cy={y} r={radiusPx} stroke={strokeColor} strokeWidth={2} fill={fillColor} />
    </Shape>
  );
}
