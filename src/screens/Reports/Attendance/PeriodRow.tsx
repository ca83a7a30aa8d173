import type { ReactNode } from "react";

import type { AttendancePeriodItem, ReportPeriod } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Avatar } from "@/components/Disc";
import { openReportScreen } from "@/features/reports/navigation";
import { useFormatter } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";
import { BadgeRow } from "@/screens/shared/FlagBadges";

import { FigureRow } from "../FigureRow";

const DAY_COUNTS = [
  { name: "daysLate", tone: "warning" },
  { name: "daysAbsent", tone: "danger" },
  { name: "daysAutoClosed", tone: "warning" },
  { name: "daysOpen", tone: "accent" },
] as const;

interface Props {
  item: AttendancePeriodItem;
  period: ReportPeriod;
}

/** One person's week or month. */
export function PeriodRow({ item, period }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { userId, userName, startDate, endDate } = item;
  const autoDuration = formatDuration(item.autoClosedSeconds * SECOND_MS);
  const badges = DAY_COUNTS.filter(({ name }) => item[name] > 0).map(({ name, tone }) => (
    <Badge
      key={name}
      tone={tone}
      label={t(`reports.attendance.counts.${name}`, { count: item[name], autoDuration })}
    />
  ));
  return (
    <FigureRow
      leading={<Avatar name={userName} tone="neutral" />}
      title={userName}
      figure={formatDuration(item.workedSeconds * SECOND_MS)}
      subtitle={t("reports.attendance.counts.daysPresent", { count: item.daysPresent })}
      footer={badges.length > 0 && <BadgeRow>{badges}</BadgeRow>}
      onPress={() =>
        openReportScreen("hours", { title: userName, userId, period, startDate, endDate })
      }
    />
  );
}
