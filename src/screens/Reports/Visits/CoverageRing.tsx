import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { formatPercent } from "@/features/reports/figures";
import { useTranslation } from "@/locales/useTranslation";
import { useTheme } from "@/theme/useTheme";

import type { Coverage } from "./outcomes";

const SIZE = 100;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface ArcProps {
  /** Both are fractions of the ring, clockwise from the top. */
  offset?: number;
  length: number;
  color: string;
}

function Arc({ offset = 0, length, color }: ArcProps): ReactNode {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RING_RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray={[length * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(${offset * 360 - 90} ${CENTER} ${CENTER})`}
    />
  );
}

export function CoverageRing({ coverage }: { coverage: Coverage }): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { coveragePercent, visitedCount, unvisitedCount, totalCount } = coverage;
  const percentText = formatPercent(coveragePercent);
  const label = t("reports.visits.coverage");
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${percentText}`}
      align="center"
      justify="center"
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Arc length={1} color={colors.border} />
        {unvisitedCount > 0 && (
          <Arc
            offset={visitedCount / totalCount}
            length={unvisitedCount / totalCount}
            color={colors.danger}
          />
        )}
        {visitedCount > 0 && <Arc length={visitedCount / totalCount} color={colors.success} />}
      </Svg>
      <Text variant="heading" allowFontScaling={false}>
        {percentText}
      </Text>
      <Text variant="footnote" color="textMuted" allowFontScaling={false}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { width: SIZE, height: SIZE } });
