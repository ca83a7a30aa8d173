import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { StopEstimate } from "@/api/generated";
import { Disc } from "@/components/Disc";
import { Column, Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import type { LocalStop } from "@/features/route/dayRoute";
import { useFormatter } from "@/features/session/useSession";
import { MINUTE_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";
import { openStoreVisit } from "@/screens/shared/links";
import { getStopSymbol, StopStatusBadge } from "@/screens/shared/StopStatusBadge";
import { SPACING } from "@/theme/metrics";

interface Props {
  stop: LocalStop;
  estimate: StopEstimate | undefined;
  highlighted: boolean;
}

function useStopDetail({ visit }: LocalStop, estimate: StopEstimate | undefined): string | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatTime, formatTimeRange } = useFormatter();
  if (estimate) {
    const { distanceM, etaMinutes } = estimate;
    return `${formatDistance(distanceM)} · ${formatDuration(etaMinutes * MINUTE_MS)}`;
  }
  if (!visit) return null;
  const endAt = visit.checkOutAt ?? visit.cancelledAt;
  if (endAt) return formatTimeRange(visit.checkInAt, endAt);
  return t("route.since", { time: formatTime(visit.checkInAt) });
}

export function StopRow({ stop, estimate, highlighted }: Props): ReactNode {
  const stacked = useNarrowLayout();
  const detail = useStopDetail(stop, estimate);
  const status = (
    <>
      <StopStatusBadge status={stop.status} highlighted={highlighted} />
      {detail !== null && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </>
  );
  return (
    <ListRow
      leading={<Disc {...getStopSymbol(stop, highlighted)} />}
      title={stop.storeName}
      subtitle={stop.skipReason ?? stop.storeAddress}
      footer={
        stacked && (
          <Row wrap style={styles.stackedStatus}>
            {status}
          </Row>
        )
      }
      trailing={
        !stacked && (
          <Column align="flex-end" gap="xxs">
            {status}
          </Column>
        )
      }
      onPress={() => openStoreVisit(stop.storeId)}
    />
  );
}

const styles = StyleSheet.create({
  stackedStatus: { columnGap: SPACING.sm, rowGap: SPACING.xxs, marginTop: SPACING.xxs },
});
