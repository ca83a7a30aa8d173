import type { ReactNode, Ref } from "react";
import { Keyboard } from "react-native";

import { MapCanvas, type MapCanvasHandle } from "@/components/MapCanvas";
import { MapLine, MapPolygon } from "@/components/MapOverlays";
import { useMapScreenInsets } from "@/components/MapScreen";
import { VERTEX_LIMITS } from "@/features/zoneEditor/polygonRules";
import type { PolygonDraft } from "@/features/zoneEditor/usePolygonDraft";
import type { Position } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";
import { BackgroundZones } from "@/screens/shared/Catalogue/BackgroundZones";

import { VertexMarker } from "./VertexMarker";

interface Props {
  ref: Ref<MapCanvasHandle>;
  zoneId: string | undefined;
  focusPositions: Position[];
  draft: PolygonDraft;
  onRegionChange: (region: MapRegion) => void;
  children: ReactNode;
}

export function ZoneMap({
  ref,
  zoneId,
  focusPositions,
  draft,
  onRegionChange,
  children,
}: Props): ReactNode {
  const mapInsets = useMapScreenInsets();
  const { vertices, selectedIndex } = draft;

  function handlePress(position: Position): void {
    // A tap that leaves the name field or a selected point must not also change the outline.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (selectedIndex !== null) draft.selectVertex(null);
    else draft.addVertex(position);
  }

  return (
    <MapCanvas
      ref={ref}
      focusPositions={focusPositions}
      focusKey={String(focusPositions.length > 0)}
      {...mapInsets}
      onPress={handlePress}
      onRegionChange={onRegionChange}
    >
      <BackgroundZones excludedZoneId={zoneId} />
      {vertices.length < VERTEX_LIMITS.min ? (
        <MapLine positions={vertices} />
      ) : (
        <MapPolygon vertices={vertices} color={draft.valid ? "accent" : "danger"} />
      )}
      {children}
      {vertices.map((vertex, index) => (
        <VertexMarker key={index} index={index} position={vertex} draft={draft} />
      ))}
    </MapCanvas>
  );
}
