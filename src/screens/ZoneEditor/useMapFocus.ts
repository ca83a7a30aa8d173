import { type RefObject, useRef, useState } from "react";

import type { Zone } from "@/api/generated";
import type { MapCanvasHandle } from "@/components/MapCanvas";
import { useOperatingArea } from "@/features/places/useOperatingArea";
import type { Position } from "@/lib/geometry";
import { getCircleBounds } from "@/lib/mapRegion";

const NEIGHBOURHOOD_RADIUS_M = 2000;

interface MapFocus {
  mapRef: RefObject<MapCanvasHandle | null>;
  focusPositions: Position[];
  showPositions: (positions: Position[]) => void;
  showNeighbourhood: (center: Position) => void;
}

export function useMapFocus(zone: Zone | null): MapFocus {
  const mapRef = useRef<MapCanvasHandle>(null);
  const operatingArea = useOperatingArea();
  // Kept, so that an operating area that loads late does not move the map away again.
  const [requestedPositions, setRequestedPositions] = useState(zone?.polygon);

  function showPositions(positions: Position[]): void {
    setRequestedPositions(positions);
    mapRef.current?.showPositions(positions);
  }

  return {
    mapRef,
    focusPositions: requestedPositions ?? operatingArea,
    showPositions,
    showNeighbourhood: (center) => showPositions(getCircleBounds(center, NEIGHBOURHOOD_RADIUS_M)),
  };
}
