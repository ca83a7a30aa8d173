import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type {
  AnswerPage,
  AnswerReport,
  Api,
  AttendanceReport,
  ChainCoverage,
  PersonCoverage,
  ReportPeriod,
  VisitOutcome,
  VisitReport,
} from "@/api/generated";
import type { Page, PageQuery } from "@/api/pagination";
import { type PagedQuery, usePagedQuery } from "@/features/queries/usePagedQuery";
import { useApi } from "@/features/session/useSession";

import type { DateRange } from "./dateRanges";
import type { AnswerFilter, AnswerSelection, VisitFilter } from "./reportFilters";

export const REPORT_QUERY_KEY = "reports";

export type CoverageGrouping = "person" | "chain";
export type GroupCoverage = PersonCoverage | ChainCoverage;

/** Refetches whenever the user returns to the screen, such as after correcting hours. */
function useReportPages<Filter extends object, PageType extends Page<unknown>>(
  reportName: string,
  filter: Filter,
  fetchPage: (api: Api, query: Filter & PageQuery) => Promise<{ data: PageType }>,
): PagedQuery<PageType> {
  const api = useApi();
  return usePagedQuery(
    [REPORT_QUERY_KEY, reportName, filter],
    (pageQuery) => fetchPage(api, { ...filter, ...pageQuery }),
    { subscribed: useIsFocused() },
  );
}

/** `period` is the span of one row. */
export function useAttendanceReport(
  range: DateRange,
  period: ReportPeriod,
  userId: string | null,
): PagedQuery<AttendanceReport> {
  return useReportPages("attendance", { ...range, period, userId }, (api, query) =>
    api.getAttendanceReport({ query }),
  );
}

export function useVisitReport(
  filter: VisitFilter,
  outcome: VisitOutcome,
): PagedQuery<VisitReport> {
  return useReportPages("visits", { ...filter, outcome }, (api, query) =>
    api.getVisitReport({ query }),
  );
}

export function useGroupedCoverage(
  filter: VisitFilter,
  grouping: CoverageGrouping,
): PagedQuery<Page<GroupCoverage>> {
  return useReportPages<VisitFilter, Page<GroupCoverage>>(
    `${grouping}Coverage`,
    filter,
    (api, query) =>
      grouping === "person"
        ? api.listCoverageByPerson({ query })
        : api.listCoverageByChain({ query }),
  );
}

export function useAnswers(selection: AnswerSelection): PagedQuery<AnswerPage> {
  return useReportPages("answers", selection, (api, query) => api.listAnswers({ query }));
}

/** Sends no request while `filter` is null. */
export function useAnswerReport(filter: AnswerFilter | null): UseQueryResult<AnswerReport> {
  const api = useApi();
  return useQuery({
    queryKey: [REPORT_QUERY_KEY, "results", filter],
    queryFn: filter ? async () => (await api.getAnswerReport({ query: filter })).data : skipToken,
    subscribed: useIsFocused(),
  });
}
