import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";

import { BackButton } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Layout";
import { useDevice } from "@/device/Device";
import type { LocationFix } from "@/device/location";
import { useGeocodingAvailable } from "@/features/places/useAddressLookup";
import { usePositionLookup } from "@/features/places/usePositionLookup";
import type { PolygonDraft } from "@/features/zoneEditor/usePolygonDraft";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";

import { PlaceSearchSheet } from "./PlaceSearchSheet";

interface Props {
  draft: PolygonDraft;
  onPlaceFound: (position: Position) => void;
  onPositionFound: (fix: LocationFix) => void;
  /** The last button of the row. */
  children: ReactNode;
}

export function MapControls({ draft, onPlaceFound, onPositionFound, children }: Props): ReactNode {
  const { t } = useTranslation();
  const mapAvailable = useDevice().map.available;
  const geocodingAvailable = useGeocodingAvailable();
  const positionLookup = usePositionLookup({ accuracyRequired: false, onFound: onPositionFound });
  const [searchOpen, setSearchOpen] = useState(false);

  return (
    <>
      <BackButton floating />
      <Row gap="sm">
        {mapAvailable && geocodingAvailable && (
          <IconButton
            icon={Search}
            floating
            accessibilityLabel={t("zones.search.title")}
            onPress={() => setSearchOpen(true)}
          />
        )}
        {mapAvailable && (
          <IconButton
            icon={LocateFixed}
            floating
            accessibilityLabel={t("zones.showPosition")}
            disabled={positionLookup.pending}
            onPress={positionLookup.run}
          />
        )}
        <IconButton
          icon={Undo2}
          floating
          accessibilityLabel={t("zones.undo")}
          disabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
        {children}
      </Row>
      {searchOpen && (
        <PlaceSearchSheet onFound={onPlaceFound} onClose={() => setSearchOpen(false)} />
      )}
    </>
  );
}
