import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import type { Zone } from "@/api/generated";
import { TILE_SIZE } from "@/components/IconTile";
import { fitRegion } from "@/lib/mapRegion";
import { TONE_TOKENS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

const SIZE = { width: TILE_SIZE, height: TILE_SIZE };
const PADDING = { top: 7, right: 7, bottom: 7, left: 7 };

export function ZoneThumbnail({ zone }: { zone: Zone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[zone.active ? "accent" : "neutral"];
  const region = fitRegion(zone.polygon, SIZE, PADDING);
  const points = zone.polygon.map(({ lat, lng }) => {
    const x = (0.5 + (lng - region.lng) / region.lngDelta) * TILE_SIZE;
    const y = (0.5 - (lat - region.lat) / region.latDelta) * TILE_SIZE;
    return `${x},${y}`;
  });
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Svg {...SIZE}>
        <Polygon
          points={points.join(" ")}
          stroke={colors[foreground]}
          strokeWidth={1.6}
          strokeLinejoin="round"
          fill={colors[foreground]}
          fillOpacity={0.15}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.tile } });
