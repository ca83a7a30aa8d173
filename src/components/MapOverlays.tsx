import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useDevice } from "@/device/Device";
import type { MarkerProps } from "@/device/map";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";
import { applyOpacity, type ColorToken, type Tone } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook, useTheme } from "@/theme/useTheme";

import { Disc } from "./Disc";

const AREA_OPACITY = 0.12;

interface MapPinProps extends Omit<MarkerProps, "children"> {
  content: string | LucideIcon;
  tone?: Tone;
}

export function MapPin({ content, tone = "accent", ...markerProps }: MapPinProps): ReactNode {
  const { Marker } = useDevice().map;
  return (
    <Marker {...markerProps}>
      <Disc variant="pin" content={content} tone={tone} />
    </Marker>
  );
}

export function MapPolygon({
  vertices,
  color = "accent",
}: {
  vertices: Position[];
  color?: ColorToken;
}): ReactNode {
  const { Polygon } = useDevice().map;
  const strokeColor = useTheme().colors[color];
  return (
    <Polygon
      vertices={vertices}
      strokeColor={strokeColor}
      fillColor={applyOpacity(strokeColor, AREA_OPACITY)}
    />
  );
}

interface MapCircleProps {
  center: Position;
  radiusM: number;
  outlined?: boolean;
}

export function MapCircle({ center, radiusM, outlined = true }: MapCircleProps): ReactNode {
  const { Circle } = useDevice().map;
  const { accent } = useTheme().colors;
  return (
    <Circle
      center={center}
      radiusM={radiusM}
      strokeColor={applyOpacity(accent, outlined ? 1 : 0)}
      fillColor={applyOpacity(accent, AREA_OPACITY)}
    />
  );
}

interface MapLineProps {
  positions: Position[];
  color?: ColorToken;
  dashed?: boolean;
}

export function MapLine({ positions, color = "accent", dashed }: MapLineProps): ReactNode {
  const { Polyline } = useDevice().map;
  return <Polyline positions={positions} color={useTheme().colors[color]} dashed={dashed} />;
}

/** The user's own position, inside its accuracy circle. */
export function MapUserPosition({
  fix,
}: {
  fix: Position & { accuracyM: number | null };
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  return (
    <>
      {fix.accuracyM !== null && (
        <MapCircle center={fix} radiusM={fix.accuracyM} outlined={false} />
      )}
      <Marker position={fix} accessibilityLabel={t("common.yourPosition")}>
        <View style={styles.halo}>
          <View style={styles.dot} />
        </View>
      </Marker>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  halo: {
    width: 34,
    height: 34,
    padding: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.accent, 0.18),
  },
  dot: {
    flex: 1,
    borderWidth: 3,
    borderColor: colors.onInverse,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
