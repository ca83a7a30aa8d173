import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { TILE_SIZE } from "./IconTile";
import { Column, Row } from "./Layout";
import { ListGroup } from "./ListGroup";

interface BlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A placeholder in the shape of content that is loading. */
export function SkeletonBlock({
  height,
  width = "100%",
  radius = RADIUS.card,
}: BlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} radius={RADIUS.tile} />
            <Column fill gap="sm">
              <SkeletonBlock width={index % 2 === 0 ? "70%" : "55%"} height={12} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
