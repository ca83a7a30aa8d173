import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { FieldMessage } from "@/components/FieldMessage";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useDevice } from "@/device/Device";
import { usePositionLookup } from "@/features/places/usePositionLookup";
import { useFormatter } from "@/features/session/useSession";
import type { PolygonDraft } from "@/features/zoneEditor/usePolygonDraft";
import { useEnclosedStoreCount } from "@/features/zoneEditor/useZoneStores";
import { useTranslation } from "@/locales/useTranslation";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

interface Props {
  draft: PolygonDraft;
  /** True when the visible region has more stores than the map draws. */
  storesTruncated: boolean;
  onEditCoordinates: () => void;
}

export function OutlineSection({ draft, storesTruncated, onEditCoordinates }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const mapAvailable = useDevice().map.available;
  const storeCount = useEnclosedStoreCount(draft);
  return (
    <Column gap="xs">
      <Row gap="sm" wrap aria-live="polite">
        <Badge label={t("zones.pointCount", { count: draft.vertices.length })} />
        {storeCount !== null && (
          <Badge
            tone="accent"
            label={t("zones.storeCount", { count: storeCount, number: formatNumber(storeCount) })}
          />
        )}
      </Row>
      {mapAvailable ? (
        <Column justify="center" style={styles.guidance}>
          <MapGuidance draft={draft} storesTruncated={storesTruncated} />
        </Column>
      ) : (
        <ManualEntry draft={draft} onEditCoordinates={onEditCoordinates} />
      )}
    </Column>
  );
}

function MapGuidance({ draft, storesTruncated }: Omit<Props, "onEditCoordinates">): ReactNode {
  const { t } = useTranslation();
  if (draft.selectedIndex !== null) {
    return (
      <Row gap="md" justify="space-between">
        <Text variant="bodyStrong">{t("zones.point", { number: draft.selectedIndex + 1 })}</Text>
        <Button
          variant="danger"
          compact
          label={t("zones.removePoint")}
          onPress={draft.removeSelectedVertex}
        />
      </Row>
    );
  }
  const hints = [t(draft.valid ? "zones.hints.adjust" : "zones.hints.start")];
  if (storesTruncated) hints.push(t("zones.hints.zoomIn"));
  return <FieldMessage hint={hints.join(" ")} error={draft.errorMessage} />;
}

function ManualEntry({ draft, onEditCoordinates }: Omit<Props, "storesTruncated">): ReactNode {
  const { t } = useTranslation();
  const positionLookup = usePositionLookup({ accuracyRequired: true, onFound: draft.addVertex });
  return (
    <>
      <Column justify="center" style={styles.guidance}>
        <FieldMessage hint={t("zones.hints.noMap")} error={draft.errorMessage} />
      </Column>
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          compact
          fill
          label={t("zones.coordinates.title")}
          onPress={onEditCoordinates}
        />
        <Button
          variant="secondary"
          compact
          fill
          label={t("zones.addPosition")}
          busy={positionLookup.pending}
          onPress={positionLookup.run}
        />
      </Row>
    </>
  );
}

// One height for the hint, the error and the Remove button, so that the map does not shift.
const styles = StyleSheet.create({ guidance: { minHeight: MIN_TOUCH_SIZE } });
