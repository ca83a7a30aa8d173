import type { ReactNode } from "react";

import { ChipBar } from "@/components/Chip";
import { ScrollContent } from "@/components/ScrollContent";
import { buildSourceFilter, useAnswerSources } from "@/features/reports/answerSources";
import { useCountFormatter } from "@/features/reports/figures";
import type { AnswerFilter, StoreFilter, VisitFilter } from "@/features/reports/reportFilters";
import { useAnswerReport } from "@/features/reports/reportQueries";
import { joinDetails } from "@/lib/text";
import { QueryFallback, StaleDataBanner } from "@/screens/shared/QueryStates";

import { ChainFilterChip } from "../Filters/ChainFilterChip";
import { ItemFilterChip } from "../Filters/ItemFilterChip";
import { SourcePicker } from "../Filters/SourcePicker";
import { NoDataState, ReportSkeleton, SourceFallback } from "../ReportStates";
import { FieldCard } from "./FieldCard";

export type ResultsSelection = StoreFilter & { sourceId?: string };

interface Props {
  filter: VisitFilter;
  selection: ResultsSelection;
  onSelectionChange: (selection: ResultsSelection) => void;
  header: ReactNode;
}

export function ResultsReportView({
  filter,
  selection,
  onSelectionChange,
  header,
}: Props): ReactNode {
  const formatCount = useCountFormatter();
  const { sourceId, chain = null, storeId = null } = selection;
  const { query: sourceQuery, sources, source } = useAnswerSources(sourceId);
  const answerFilter = source ? { ...filter, chain, storeId, ...buildSourceFilter(source) } : null;
  const reportQuery = useAnswerReport(answerFilter);
  const report = reportQuery.data;

  function updateSelection(changes: ResultsSelection): void {
    onSelectionChange({ ...selection, ...changes });
  }

  function renderFields(fieldFilter: AnswerFilter): ReactNode {
    if (!report) return <QueryFallback query={reportQuery} skeleton={<ReportSkeleton />} />;
    if (report.responseCount === 0) return <NoDataState />;
    return report.fields.map((field) => (
      <FieldCard key={`${field.key}/${field.version}`} field={field} filter={fieldFilter} />
    ));
  }

  const totalsText =
    report &&
    joinDetails([
      formatCount("reports.results.responseCount", report.responseCount),
      formatCount("reports.results.storeCount", report.storeCount),
    ]);

  return (
    <ScrollContent
      onRefresh={() => Promise.all([sourceQuery.refetch(), source && reportQuery.refetch()])}
    >
      <StaleDataBanner query={reportQuery} />
      {header}
      {source && answerFilter ? (
        <>
          <SourcePicker
            sources={sources}
            source={source}
            subtitle={totalsText}
            onChange={(value) => updateSelection({ sourceId: value })}
          />
          <ChipBar>
            <ChainFilterChip
              value={chain}
              onChange={(value) => updateSelection({ chain: value })}
            />
            <ItemFilterChip
              catalogue="stores"
              value={storeId}
              onChange={(value) => updateSelection({ storeId: value })}
            />
          </ChipBar>
          {renderFields(answerFilter)}
        </>
      ) : (
        <SourceFallback query={sourceQuery} />
      )}
    </ScrollContent>
  );
}
