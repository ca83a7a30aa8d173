import Clock from "lucide-react-native/icons/clock";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";

import type { AttendanceType } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import { isLateClockIn } from "@/features/attendance/lateFlag";
import { useDuty } from "@/features/attendance/useDuty";
import { useFormatter, useProfile, useToday } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

function PunctualityBadge({ nowMs }: { nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  return isLateClockIn(nowMs, organisation) ? (
    <Badge tone="warning" icon={ClockAlert} label={t("attendance.late")} />
  ) : (
    <Badge tone="success" icon={Clock} label={t("attendance.onTime")} />
  );
}

function WorkedTimeBadge({ nowMs }: { nowMs: number }): ReactNode {
  const { formatDuration } = useFormatter();
  const duty = useDuty();
  if (duty.status === "off_duty") return null;
  return <Badge tone="accent" icon={Timer} label={formatDuration(nowMs - duty.shift.startMs)} />;
}

export function AttendanceClock({ type }: { type: AttendanceType }): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  // A clock-in is late from the first second after the tolerance.
  const nowMs = useCurrentTime(SECOND_MS);
  return (
    <Row wrap gap="sm" justify="space-between">
      <Column>
        <Text variant="caption" color="textMuted">
          {formatDate(today, "longDate")}
        </Text>
        <Text role="heading" variant="keyFigure">
          {formatTime(nowMs)}
        </Text>
      </Column>
      {type === "clock_in" ? <PunctualityBadge nowMs={nowMs} /> : <WorkedTimeBadge nowMs={nowMs} />}
    </Row>
  );
}
