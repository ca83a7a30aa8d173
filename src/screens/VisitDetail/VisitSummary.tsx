import type { ReactNode } from "react";

import type { VisitDetail } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Avatar } from "@/components/Disc";
import { Divider } from "@/components/Divider";
import { KeyFigures } from "@/components/KeyFigures";
import { Column, Row } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import { useFormatter, useProfile, useToday } from "@/features/session/useSession";
import { getVisitProgress, VISIT_TONES } from "@/features/visitDetail/visitProgress";
import { joinDetails, MISSING_VALUE } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { FlagBadges } from "@/screens/shared/FlagBadges";
import { openPersonDay } from "@/screens/shared/links";

export function VisitSummary({ visit }: { visit: VisitDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const isWorker = useProfile().user.role === "worker";
  const { status, endAt, durationMs } = getVisitProgress(visit, useToday(), useCurrentTime());

  return (
    <>
      <Card>
        <Column gap="xs">
          <Row wrap gap="sm" justify="space-between">
            <Text role="heading" variant="heading">
              {visit.storeName}
            </Text>
            <Badge label={t(`visitDetail.status.${status}`)} tone={VISIT_TONES[status]} />
          </Row>
          <Text variant="caption" color="textMuted">
            {joinDetails([visit.storeChain, visit.storeAddress])}
          </Text>
          <FlagBadges record={visit}>
            {!visit.planned && <Badge label={t("visitDetail.unplanned")} tone="accent" />}
          </FlagBadges>
        </Column>
        <Divider />
        <KeyFigures
          figures={[
            { label: t("visitDetail.checkIn"), value: formatTime(visit.checkInAt) },
            {
              label: t(status === "cancelled" ? "visitDetail.ended" : "visitDetail.checkOut"),
              value: endAt === null ? MISSING_VALUE : formatTime(endAt),
            },
            {
              label: t("visitDetail.duration"),
              value: durationMs === null ? MISSING_VALUE : formatDuration(durationMs),
            },
          ]}
        />
        {visit.cancelReason !== null && (
          <Banner tone="warning" title={t("visitDetail.reason")} message={visit.cancelReason} />
        )}
      </Card>
      <ListGroup>
        <ListRow
          leading={<Avatar name={visit.userName} />}
          title={visit.userName}
          subtitle={formatDate(visit.date, "longDate")}
          onPress={isWorker ? undefined : () => openPersonDay(visit.userId, visit.date)}
        />
      </ListGroup>
    </>
  );
}
