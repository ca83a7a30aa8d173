import type { ReactNode } from "react";

import { getPeriodRange } from "@/features/reports/dateRanges";
import { useAttendanceReport } from "@/features/reports/reportQueries";
import type { AttendancePeriod } from "@/features/reports/useAttendancePeriod";
import type { CalendarDate } from "@/lib/dates";
import { PagedCardList } from "@/screens/shared/PagedCardList";

import { NoDataState, ReportSkeleton } from "../ReportStates";
import { AttendanceSummary } from "./AttendanceSummary";
import { DayRow } from "./DayRow";
import { HoursChart } from "./HoursChart";
import { PeriodControls } from "./PeriodControls";
import { PeriodRow } from "./PeriodRow";

interface Props {
  selection: AttendancePeriod;
  /** With a person, the rows are their days. Otherwise there is one row per person. */
  userId: string | null;
  filters?: ReactNode;
}

export function AttendanceReportView({ selection, userId, filters }: Props): ReactNode {
  const { period, date, range, setPeriod, setDate } = selection;
  const report = useAttendanceReport(range, userId ? "daily" : period, userId);
  // A day is charted within its week. For a week or a month, this is the same query as `report`.
  const chartPeriod = period === "daily" ? "weekly" : period;
  const chartRange = getPeriodRange(chartPeriod, date);
  const chartReport = useAttendanceReport(chartRange, userId ? "daily" : chartPeriod, userId);

  function showDay(pickedDate: CalendarDate): void {
    setPeriod("daily");
    setDate(pickedDate);
  }

  const hasData = report.items.length > 0 || chartReport.items.length > 0;
  const summary = hasData && !report.query.isLoadingError && (
    <AttendanceSummary totals={report.firstPage?.totals} singleDay={period === "daily"}>
      {!chartReport.query.isLoadingError && (
        <HoursChart
          series={chartReport.firstPage?.series}
          selectedDate={period === "daily" ? date : null}
          onSelectDate={showDay}
        />
      )}
    </AttendanceSummary>
  );

  return (
    <PagedCardList
      pagedQuery={report}
      header={
        <>
          <PeriodControls selection={selection}>{filters}</PeriodControls>
          {summary}
        </>
      }
      getKey={(item) => `${item.userId}/${item.kind === "day" ? item.date : item.kind}`}
      renderRow={(item) =>
        item.kind === "day" ? (
          <DayRow day={item} showPerson={userId === null} />
        ) : (
          <PeriodRow item={item} period={period} />
        )
      }
      empty={<NoDataState />}
      skeleton={summary ? undefined : <ReportSkeleton />}
      onRefresh={() =>
        Promise.all([report.query.refetch(), chartReport.query.refetch({ cancelRefetch: false })])
      }
    />
  );
}
