import { router, useRoute } from "expo-router";

import type { ExportReport, FieldType, ReportPeriod } from "@/api/generated";
import { useToday } from "@/features/session/useSession";

import { type DateRange, getPeriodRange } from "./dateRanges";
import type { AnswerSelection, StoreFilter, VisitFilter } from "./reportFilters";
import type { CoverageGrouping } from "./reportQueries";

export type YesNoFilter = "all" | "yes" | "no";

/** The query parameters of each screen under `/report`. A null parameter is omitted. */
export interface ReportScreenParams {
  hours: DateRange & { title: string; userId: string; period: ReportPeriod };
  coverage: VisitFilter & { grouping: CoverageGrouping; scopeLabel?: string };
  visits: VisitFilter & { title: string };
  answers: Omit<AnswerSelection, "fieldVersion" | "yesNo"> & {
    title: string;
    /** The selected option or product. */
    itemLabel?: string;
    valueType: FieldType;
    fieldVersion: string;
    yesNo?: YesNoFilter;
  };
  export: VisitFilter & StoreFilter & { report: ExportReport; sourceId?: string };
}

export function openReportScreen<Name extends keyof ReportScreenParams>(
  name: Name,
  params: ReportScreenParams[Name],
): void {
  router.push({ pathname: `/report/${name}`, params });
}

/** A link without dates selects the current week. */
export function useReportParams<Name extends keyof ReportScreenParams>(): ReportScreenParams[Name] {
  // `useLocalSearchParams` decodes values a second time, which corrupts an option such as "5%25".
  const { params } = useRoute();
  return { ...getPeriodRange("weekly", useToday()), ...params } as ReportScreenParams[Name];
}
