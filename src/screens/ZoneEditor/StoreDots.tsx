import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import type { Store } from "@/api/generated";
import { useDevice } from "@/device/Device";
import type { PolygonDraft } from "@/features/zoneEditor/usePolygonDraft";
import { computeDistanceM, filterInsidePolygon } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";
import { useTheme } from "@/theme/useTheme";

const DOT_RADIUS = 5;

interface Props {
  stores: Store[];
  region: MapRegion;
  draft: PolygonDraft;
}

/** Draws circles, because markers would intercept the taps that add points. */
export function StoreDots({ stores, region, draft }: Props): ReactNode {
  const { Circle } = useDevice().map;
  const { colors } = useTheme();
  const radiusLng = (region.lngDelta * DOT_RADIUS) / useWindowDimensions().width;
  const radiusM = computeDistanceM(region, { lat: region.lat, lng: region.lng + radiusLng });
  const enclosedStores = new Set(draft.valid ? filterInsidePolygon(stores, draft.vertices) : []);

  return stores.map((store) => (
    <Circle
      key={store.id}
      center={store}
      radiusM={radiusM}
      strokeColor={colors.surface}
      fillColor={enclosedStores.has(store) ? colors.accent : colors.textMuted}
    />
  ));
}
