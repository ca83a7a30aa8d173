import type { ReactNode } from "react";

import type { RouteStop, StopEstimate } from "@/api/generated";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useFormatter } from "@/features/session/useSession";
import { MINUTE_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

import { DirectionsButton } from "./DirectionsButton";
import { openStoreVisit } from "./links";
import { StopStatusBadge } from "./StopStatusBadge";

interface Props {
  stop: RouteStop;
  estimate: StopEstimate | undefined;
}

/** A stop's name, its estimate or status, and its actions. */
export function StopSummary({ stop, estimate }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        <Column fill gap="xxs">
          <Text variant="subheading" numberOfLines={3}>
            {stop.storeName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {stop.storeAddress}
          </Text>
        </Column>
        {estimate ? (
          <Column align="flex-end" gap="xs">
            <Text variant="bodyStrong">
              {t("route.eta", { duration: formatDuration(estimate.etaMinutes * MINUTE_MS) })}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDistance(estimate.distanceM)}
            </Text>
          </Column>
        ) : (
          <StopStatusBadge status={stop.status} />
        )}
      </Row>
      <Row wrap gap="sm">
        <DirectionsButton destination={stop} />
        <Button
          fill
          compact
          label={t("route.openVisit")}
          onPress={() => openStoreVisit(stop.storeId)}
        />
      </Row>
    </Column>
  );
}
