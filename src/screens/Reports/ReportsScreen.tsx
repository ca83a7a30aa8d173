import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";

import { Chip } from "@/components/Chip";
import { TabHeader } from "@/components/Header";
import { Icon } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { type DateRange, getPeriodRange } from "@/features/reports/dateRanges";
import { openReportScreen, type ReportScreenParams } from "@/features/reports/navigation";
import { useAttendancePeriod } from "@/features/reports/useAttendancePeriod";
import { useItemName } from "@/features/reports/useItemName";
import { useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { AttendanceReportView } from "./Attendance/AttendanceReportView";
import { ItemFilterChip } from "./Filters/ItemFilterChip";
import { RangeHeader } from "./Filters/RangeHeader";
import { type ReportTab, ReportTabs } from "./ReportTabs";
import { ResultsReportView, type ResultsSelection } from "./Results/ResultsReportView";
import { VisitReportView } from "./Visits/VisitReportView";

/** Owns every filter, so that each report keeps its selection while another is shown. */
export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const currentWeek = getPeriodRange("weekly", useToday());
  const attendancePeriod = useAttendancePeriod("daily");
  const [tab, setTab] = useState<ReportTab>("attendance");
  const [userId, setUserId] = useState<string | null>(null);
  const [range = currentWeek, setRange] = useState<DateRange>();
  const [resultsSelection, setResultsSelection] = useState<ResultsSelection>({});
  const userName = useItemName("users", userId);

  function buildExportParams(): ReportScreenParams["export"] {
    if (tab === "answers") return { report: tab, ...range, userId, ...resultsSelection };
    if (tab === "visits") return { report: tab, ...range, userId };
    const listsDays = attendancePeriod.period === "daily" || userId !== null;
    const report = listsDays ? "attendance" : "attendance_totals";
    return { report, ...attendancePeriod.range, userId };
  }

  const exportButton = (
    <Chip
      label={t("reportExport.title")}
      leading={<Icon icon={Share} size={15} />}
      onPress={() => openReportScreen("export", buildExportParams())}
    />
  );
  const personFilter = <ItemFilterChip catalogue="users" value={userId} onChange={setUserId} />;
  const rangeHeader = (
    <RangeHeader range={range} onChange={setRange}>
      {personFilter}
    </RangeHeader>
  );

  return (
    <Screen
      header={<TabHeader title={t("tabs.reports")} trailing={exportButton} />}
      toolbar={<ReportTabs value={tab} onChange={setTab} />}
    >
      {tab === "attendance" && (
        <AttendanceReportView selection={attendancePeriod} userId={userId} filters={personFilter} />
      )}
      {tab === "visits" && (
        <VisitReportView filter={{ ...range, userId }} scopeLabel={userName} header={rangeHeader} />
      )}
      {tab === "answers" && (
        <ResultsReportView
          filter={{ ...range, userId }}
          selection={resultsSelection}
          onSelectionChange={setResultsSelection}
          header={rangeHeader}
        />
      )}
    </Screen>
  );
}
