import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useReportParams } from "@/features/reports/navigation";
import { useAttendancePeriod } from "@/features/reports/useAttendancePeriod";
import { useAttendanceUploads } from "@/features/reports/useAttendanceUploads";
import { useProfile } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { AttendanceReportView } from "./AttendanceReportView";

/** The days behind one person's weekly or monthly row. */
export function PersonHoursScreen(): ReactNode {
  const { title, userId = null, period = "weekly", startDate } = useReportParams<"hours">();
  const selection = useAttendancePeriod(period, startDate);
  return (
    <Screen header={<StackHeader title={title} />}>
      <AttendanceReportView selection={selection} userId={userId} />
    </Screen>
  );
}

export function MyHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useProfile();
  const selection = useAttendancePeriod("weekly");
  const { pendingCount } = useAttendanceUploads();
  return (
    <Screen
      header={<StackHeader title={t("reports.myHours.title")} />}
      toolbar={
        pendingCount > 0 && (
          <Banner
            tone="accent"
            title={t("reports.myHours.unsentTitle")}
            message={t("reports.myHours.unsentMessage")}
          />
        )
      }
    >
      <AttendanceReportView selection={selection} userId={user.id} />
    </Screen>
  );
}
