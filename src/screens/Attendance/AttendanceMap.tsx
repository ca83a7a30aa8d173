import type { ReactNode } from "react";

import type { Zone } from "@/api/generated";
import { MapCanvas } from "@/components/MapCanvas";
import { MapPolygon, MapUserPosition } from "@/components/MapOverlays";
import { useMapScreenPadding } from "@/components/MapScreen";
import type { LocationFix } from "@/device/location";

/** The map is framed again when the position changes in this decimal place, which is about 100 m. */
const FOCUS_PRECISION = 3;

interface Props {
  zone: Zone | undefined;
  fix: LocationFix | null;
}

export function AttendanceMap({ zone, fix }: Props): ReactNode {
  const padding = useMapScreenPadding();
  const vertices = zone?.polygon ?? [];
  return (
    <MapCanvas
      focusPositions={fix ? [fix, ...vertices] : vertices}
      focusKey={[fix?.lat.toFixed(FOCUS_PRECISION), fix?.lng.toFixed(FOCUS_PRECISION)].join()}
      padding={padding}
    >
      {zone && <MapPolygon vertices={vertices} />}
      {fix && <MapUserPosition fix={fix} />}
    </MapCanvas>
  );
}
