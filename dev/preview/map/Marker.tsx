import type { ReactNode } from "react";

import type { MarkerProps } from "@/device/map";

import styles from "./map.module.css";
import { addPoints, projectPosition, unprojectPoint, useProjection } from "./projection";
import { useDrag } from "./useDrag";

export function Marker({
  position,
  accessibilityLabel,
  zIndex = 0,
  onPress,
  onDragEnd,
  children,
}: MarkerProps): ReactNode {
  const projection = useProjection();
  const point = projectPosition(projection, position);
  const { offset, handlers } = useDrag({
    onTap: () => onPress?.(),
    onDragEnd:
      onDragEnd &&
      ((finalOffset) => onDragEnd(unprojectPoint(projection, addPoints(point, finalOffset)))),
  });
  const { x, y } = addPoints(point, offset);

  return (
    <div
      role={onPress || onDragEnd ? "button" : "img"}
      aria-label={accessibilityLabel}
      className={styles.marker}
      style={{ left: x, top: y, zIndex }}
      {...handlers}
    >
      {children}
    </div>
  );
}
