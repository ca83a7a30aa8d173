import { type ReactNode, useState } from "react";

import type { Zone } from "@/api/generated";
import { Column } from "@/components/Layout";
import { MapCanvas } from "@/components/MapCanvas";
import { MapPolygon, MapUserPosition } from "@/components/MapOverlays";
import { useMapScreenInsets } from "@/components/MapScreen";
import type { LocationFix } from "@/device/location";
import { isAccurateFix } from "@/features/location/fixes";
import { isInsidePolygon } from "@/lib/geometry";

interface Props {
  zone: Zone | undefined;
  fix: LocationFix | null;
}

export function AttendanceMap({ zone, fix }: Props): ReactNode {
  const mapInsets = useMapScreenInsets();
  // The map shrinks when a warning appears in the panel, and must then be framed again.
  const [height, setHeight] = useState(0);
  const vertices = zone?.polygon ?? [];
  const inZone = fix && zone && isInsidePolygon(fix, vertices);
  return (
    <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MapCanvas
        focusPositions={fix ? [fix, ...vertices] : vertices}
        focusKey={[fix === null, isAccurateFix(fix), inZone, height].join()}
        {...mapInsets}
      >
        {zone && <MapPolygon vertices={vertices} />}
        {fix && <MapUserPosition fix={fix} />}
      </MapCanvas>
    </Column>
  );
}
