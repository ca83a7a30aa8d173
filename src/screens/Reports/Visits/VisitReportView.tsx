import CircleCheck from "lucide-react-native/icons/circle-check";
import Store from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";

import type { VisitOutcome } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import type { VisitFilter } from "@/features/reports/reportFilters";
import { useVisitReport } from "@/features/reports/reportQueries";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { PagedCardList } from "@/screens/shared/PagedCardList";

import { NoDataState, ReportSkeleton } from "../ReportStates";
import { CoverageCard } from "./CoverageCard";
import { OutcomeTabs } from "./OutcomeTabs";
import { VisitRow } from "./VisitRow";

const INITIAL_OUTCOME = "unvisited";

interface Props {
  filter: VisitFilter;
  /** Names the person and chain that `filter` selects. */
  scopeLabel: string | undefined;
  header: ReactNode;
}

export function VisitReportView({ filter, scopeLabel, header }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [outcome, setOutcome] = useState<VisitOutcome>(INITIAL_OUTCOME);
  const report = useVisitReport(filter, outcome);
  // The counts are the same for every outcome, so the card stays while another list loads.
  const initialReport = useVisitReport(filter, INITIAL_OUTCOME);
  const coverage = report.firstPage ?? initialReport.firstPage;
  const hasData = coverage !== undefined && coverage.totalCount + coverage.unplannedCount > 0;

  const emptyOutcomeState = (
    <EmptyState
      icon={outcome === "unvisited" || outcome === "pending" ? CircleCheck : Store}
      title={t(`reports.visits.empty.${outcome}`)}
      message={t("reports.visits.empty.message")}
    />
  );

  return (
    <PagedCardList
      pagedQuery={report}
      header={
        <>
          {header}
          {hasData && <CoverageCard coverage={coverage} filter={filter} scopeLabel={scopeLabel} />}
          {hasData && <OutcomeTabs coverage={coverage} value={outcome} onChange={setOutcome} />}
        </>
      }
      getKey={(item) => item.visitId ?? `${item.date}/${item.userId}/${item.storeId}`}
      getSectionTitle={(item) => formatDate(item.date, "longDate")}
      renderRow={(item) => <VisitRow item={item} />}
      empty={hasData ? emptyOutcomeState : <NoDataState />}
      skeleton={hasData ? undefined : <ReportSkeleton />}
    />
  );
}
