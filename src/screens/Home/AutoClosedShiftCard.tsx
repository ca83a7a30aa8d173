import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { type Duty, findAutoClosedShift } from "@/features/attendance/duty";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

/** Renders nothing unless the worker's latest shift ended without a clock-out. */
export function AutoClosedShiftCard({ duty }: { duty: Duty }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const shift = findAutoClosedShift(duty);
  if (!shift) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ClockAlert} tone="warning" />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{formatDuration(shift.endMs - shift.startMs)}</Text>
          <Text variant="caption" color="textMuted">
            {formatDate(shift.date, "longDate")}
          </Text>
        </Column>
        <Badge tone="warning" label={t("home.autoClosed.badge")} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t("home.autoClosed.message", { time: formatTime(shift.endMs) })}
      </Text>
    </Card>
  );
}
