import { type DOMAttributes, type MouseEvent, useRef, useState } from "react";

import { type Point, ZERO_POINT } from "./projection";

const DRAG_THRESHOLD_PX = 4;

interface Callbacks {
  onTap: (event: MouseEvent<HTMLElement>) => void;
  /** Without it the element is not draggable, and an ancestor receives the gesture. */
  onDragEnd?: (offset: Point) => void;
}

interface Drag {
  /** The displacement of the drag in progress. */
  offset: Point;
  handlers: DOMAttributes<HTMLElement>;
}

/** Distinguishes a tap on an element from a drag. */
export function useDrag({ onTap, onDragEnd }: Callbacks): Drag {
  const [offset, setOffset] = useState(ZERO_POINT);
  const startPoint = useRef<Point | null>(null);
  const hasMoved = useRef(false);

  function measureOffset(event: MouseEvent, start: Point): Point {
    return { x: event.clientX - start.x, y: event.clientY - start.y };
  }

  function resetDrag(): void {
    startPoint.current = null;
    setOffset(ZERO_POINT);
  }

  const handlers: DOMAttributes<HTMLElement> = {
    onPointerDown(event) {
      if (!onDragEnd) return;
      event.stopPropagation();
      // Capturing on the pressed element keeps it the target of the click that may follow.
      (event.target as Element).setPointerCapture(event.pointerId);
      startPoint.current = { x: event.clientX, y: event.clientY };
      hasMoved.current = false;
    },
    onPointerMove(event) {
      if (!startPoint.current) return;
      const newOffset = measureOffset(event, startPoint.current);
      hasMoved.current ||= Math.hypot(newOffset.x, newOffset.y) > DRAG_THRESHOLD_PX;
      if (hasMoved.current) setOffset(newOffset);
    },
    onPointerUp(event) {
      if (startPoint.current && hasMoved.current) {
        onDragEnd?.(measureOffset(event, startPoint.current));
      }
      resetDrag();
    },
    onPointerCancel: resetDrag,
    onClickCapture(event) {
      if (hasMoved.current) event.stopPropagation();
      hasMoved.current = false;
    },
    onClick(event) {
      event.stopPropagation();
      onTap(event);
    },
  };

  return { offset, handlers };
}
