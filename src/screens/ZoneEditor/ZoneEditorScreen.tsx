import { type ReactNode, useState } from "react";

import type { Zone } from "@/api/generated";
import { FormTextField } from "@/components/FormTextField";
import { MapUserPosition } from "@/components/MapOverlays";
import { MapScreen } from "@/components/MapScreen";
import { Text } from "@/components/Text";
import type { LocationFix } from "@/device/location";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import { formatVertexList } from "@/features/zoneEditor/polygonRules";
import { usePolygonDraft } from "@/features/zoneEditor/usePolygonDraft";
import { useZoneForm } from "@/features/zoneEditor/useZoneForm";
import { useZoneSave } from "@/features/zoneEditor/useZoneSave";
import { useVisibleStores } from "@/features/zoneEditor/useZoneStores";
import type { Position } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";
import { useTranslation } from "@/locales/useTranslation";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { EditorFooter } from "@/screens/shared/Catalogue/EditorScreen";
import { DeactivatedBanner } from "@/screens/shared/Catalogue/ItemActions";

import { CoordinatesSheet } from "./CoordinatesSheet";
import { MapControls } from "./MapControls";
import { OptionsButton } from "./OptionsButton";
import { OutlineSection } from "./OutlineSection";
import { StoreDots } from "./StoreDots";
import { useMapFocus } from "./useMapFocus";
import { ZoneMap } from "./ZoneMap";

function ZoneEditor({ zone }: { zone: Zone | null }): ReactNode {
  const { t } = useTranslation();
  const form = useZoneForm(zone);
  const editor = useZoneSave(form, zone);
  const draft = usePolygonDraft(form);
  const { mapRef, focusPositions, showPositions, showNeighbourhood } = useMapFocus(zone);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const storePage = useVisibleStores(region);
  const [userFix, setUserFix] = useState<LocationFix | null>(null);
  const [coordinatesOpen, setCoordinatesOpen] = useState(false);
  const vertexText = formatVertexList(draft.vertices);

  function showUserPosition(fix: LocationFix): void {
    setUserFix(fix);
    showNeighbourhood(fix);
  }

  function applyCoordinates(vertices: Position[]): void {
    draft.replaceVertices(vertices);
    if (vertices.length > 0) showPositions(vertices);
  }

  return (
    <MapScreen
      map={
        <ZoneMap
          ref={mapRef}
          zoneId={zone?.id}
          focusPositions={focusPositions}
          draft={draft}
          onRegionChange={setRegion}
        >
          {region && storePage && (
            <StoreDots stores={storePage.items} region={region} draft={draft} />
          )}
          {userFix && <MapUserPosition fix={userFix} />}
        </ZoneMap>
      }
      controls={
        <MapControls
          draft={draft}
          onPlaceFound={showNeighbourhood}
          onPositionFound={showUserPosition}
        >
          <OptionsButton
            zone={zone}
            editor={editor}
            onEditCoordinates={() => setCoordinatesOpen(true)}
          />
        </MapControls>
      }
      footer={<EditorFooter editor={editor} saveLabel={t("zones.save")} />}
    >
      <Text role="heading" variant="subheading">
        {t(zone ? "zones.editTitle" : "zones.newTitle")}
      </Text>
      {zone?.active === false && <DeactivatedBanner catalogue="zones" itemId={zone.id} />}
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText(t("manage.editor.nameRequired"))}
        label={t("zones.name")}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <OutlineSection
        draft={draft}
        storesTruncated={Boolean(storePage?.nextCursor)}
        onEditCoordinates={() => setCoordinatesOpen(true)}
      />
      <CoordinatesSheet
        key={vertexText}
        open={coordinatesOpen}
        initialText={vertexText}
        onApply={applyCoordinates}
        onClose={() => setCoordinatesOpen(false)}
      />
    </MapScreen>
  );
}

export function ZoneEditorScreen(): ReactNode {
  return <EditorLoader catalogue="zones" renderEditor={(zone) => <ZoneEditor zone={zone} />} />;
}
