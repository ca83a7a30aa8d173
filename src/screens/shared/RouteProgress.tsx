import type { ReactNode } from "react";
import { View } from "react-native";

import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import type { DayRoute } from "@/features/route/dayRoute";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

/** More segments than this would be too narrow to see on a small phone. */
const MAX_SEGMENT_COUNT = 20;

interface Props {
  route: DayRoute;
  remainingDistanceM: number | undefined;
}

export function RouteProgress({ route, remainingDistanceM }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { stops, visitedCount } = route;
  const label = t("route.progress", { visitedCount, totalCount: stops.length });
  return (
    <Column gap="md">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="subheading">{label}</Text>
        {remainingDistanceM !== undefined && (
          <Text variant="caption" color="textMuted">
            {t("route.remaining", { distance: formatDistance(remainingDistanceM) })}
          </Text>
        )}
      </Row>
      {stops.length > MAX_SEGMENT_COUNT ? (
        <ProgressBar
          fraction={visitedCount / stops.length}
          color="success"
          accessibilityLabel={label}
        />
      ) : (
        <Row aria-hidden gap="xs">
          {stops.map((stop) => (
            <View key={stop.storeId} style={[styles.segment, styles[stop.status]]} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { flex: 1, height: 7, borderRadius: RADIUS.pill },
  pending: { backgroundColor: colors.border },
  in_progress: { backgroundColor: colors.accent },
  visited: { backgroundColor: colors.success },
  skipped: { backgroundColor: colors.warning },
}));
