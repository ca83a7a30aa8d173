import type { ReactNode } from "react";

import type { AttendanceDayItem } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Avatar } from "@/components/Disc";
import { useFormatter, useProfile } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { FlagBadges } from "@/screens/shared/FlagBadges";
import { openPersonDay } from "@/screens/shared/links";

import { FigureRow } from "../FigureRow";

/** Replaces the hours of a day that has none. */
export function DayStatusBadge({ status }: { status: "open" | "absent" }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`reports.flags.${status}.label`)}
      tone={status === "open" ? "accent" : "danger"}
    />
  );
}

interface Props {
  day: AttendanceDayItem;
  showPerson: boolean;
}

export function DayRow({ day, showPerson }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime, formatTimeRange } = useFormatter();
  const canOpenDay = useProfile().user.role !== "worker";
  const dateText = formatDate(day.date, "weekdayDate");

  function describeShift(): string {
    if (!day.clockInAt) return t("reports.attendance.noClockIn");
    if (!day.clockOutAt) return t("route.since", { time: formatTime(day.clockInAt) });
    return formatTimeRange(day.clockInAt, day.clockOutAt);
  }

  function renderHours(): ReactNode {
    if (day.open || day.absent) return <DayStatusBadge status={day.open ? "open" : "absent"} />;
    return formatDuration(day.workedSeconds * SECOND_MS);
  }

  return (
    <FigureRow
      leading={showPerson && <Avatar name={day.userName} tone="neutral" />}
      title={showPerson ? day.userName : dateText}
      figure={renderHours()}
      subtitle={joinDetails([showPerson && dateText, describeShift()])}
      footer={<FlagBadges record={day} />}
      onPress={canOpenDay ? () => openPersonDay(day.userId, day.date) : undefined}
    />
  );
}
