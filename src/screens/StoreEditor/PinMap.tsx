import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactNode, useRef } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { MapCanvas } from "@/components/MapCanvas";
import { MapCircle, MapPin } from "@/components/MapOverlays";
import { ScrollAnchor } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { useDevice } from "@/device/Device";
import { parseNumberInRange } from "@/features/catalogue/fieldRules";
import { useOperatingArea } from "@/features/places/useOperatingArea";
import { usePositionLookup } from "@/features/places/usePositionLookup";
import {
  DEFAULT_RADIUS_M,
  RADIUS_RANGE_M,
  type StoreForm,
} from "@/features/storeEditor/useStoreForm";
import type { StorePin } from "@/features/storeEditor/useStorePin";
import type { Position } from "@/lib/geometry";
import { getCircleBounds } from "@/lib/mapRegion";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { useTranslation } from "@/locales/useTranslation";
import { BackgroundZones } from "@/screens/shared/Catalogue/BackgroundZones";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";

const MAP_PADDING = { top: MIN_TOUCH_SIZE + SPACING.xl };

interface Props {
  form: StoreForm;
  pin: StorePin;
}

export function PinMap({ form: { control }, pin }: Props): ReactNode {
  const { t } = useTranslation();
  const mapAvailable = useDevice().map.available;
  const operatingArea = useOperatingArea();
  const anchorRef = useRef<{ focus(): void }>(null);
  const positionLookup = usePositionLookup({
    accuracyRequired: true,
    onFound(fix) {
      pin.placePin(fix);
      anchorRef.current?.focus();
    },
  });
  const { position, matchLabel } = pin;
  const radiusText = useWatch({ control, name: "radiusM" });
  const radiusM = parseNumberInRange(radiusText, RADIUS_RANGE_M) ?? DEFAULT_RADIUS_M;
  const focusPositions = position ? getCircleBounds(position, radiusM) : operatingArea;
  // Debounced, so that the map does not follow each keystroke in the radius or the coordinates.
  const focusKey = useDebouncedValue(
    [pin.focusCount, radiusM, position !== null, focusPositions.length > 0].join(),
  );

  function handleMapPress(pressedPosition: Position): void {
    // The iOS number pad has no return key, so a tap on the map is a usual way to dismiss it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else pin.movePin(pressedPosition);
  }

  return (
    <ScrollAnchor ref={anchorRef}>
      <MapCanvas
        focusPositions={focusPositions}
        focusKey={focusKey}
        padding={MAP_PADDING}
        onPress={handleMapPress}
        style={[styles.map, !mapAvailable && styles.unavailableMap]}
      >
        <BackgroundZones />
        {position && <MapCircle center={position} radiusM={radiusM} />}
        {position && (
          <MapPin
            position={position}
            content={CATALOGUE_ICONS.stores}
            accessibilityLabel={t("storeEditor.pin.label")}
            onDragEnd={pin.movePin}
          />
        )}
      </MapCanvas>
      <View style={styles.positionButton}>
        <Button
          variant="secondary"
          compact
          icon={LocateFixed}
          label={t("storeEditor.usePosition")}
          busy={positionLookup.pending}
          onPress={positionLookup.run}
        />
      </View>
      {matchLabel ? (
        <Text aria-live="polite" variant="label" color="success">
          {t("storeEditor.pin.matched", { label: matchLabel })}
        </Text>
      ) : null}
      {mapAvailable && (
        <Text variant="caption" color="textMuted">
          {t(position ? "storeEditor.pin.moveHint" : "storeEditor.pin.placeHint")}
        </Text>
      )}
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: RADIUS.input },
  unavailableMap: { height: 160, paddingTop: MIN_TOUCH_SIZE },
  // At the top, because the map provider's logo and legal link along the bottom must stay visible.
  positionButton: { position: "absolute", top: SPACING.sm, right: SPACING.sm, maxWidth: "90%" },
});
