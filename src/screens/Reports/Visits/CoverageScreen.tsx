import { type ReactNode, useState } from "react";

import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { openReportScreen, useReportParams } from "@/features/reports/navigation";
import { type GroupCoverage, useGroupedCoverage } from "@/features/reports/reportQueries";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { PagedCardList } from "@/screens/shared/PagedCardList";

import { RangeHeader } from "../Filters/RangeHeader";
import { NoDataState } from "../ReportStates";
import { CoverageRow } from "./CoverageRow";

/** Coverage by person or by chain. */
export function CoverageScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    grouping = "person",
    scopeLabel,
    startDate,
    endDate,
    userId,
    chain,
  } = useReportParams<"coverage">();
  const [range, setRange] = useState({ startDate, endDate });
  const filter = { ...range, userId, chain };
  const pagedQuery = useGroupedCoverage(filter, grouping);

  function renderGroup(group: GroupCoverage): ReactNode {
    const isPerson = "userId" in group;
    const name = isPerson ? group.userName : group.chain || t("reports.filters.chains.none");
    const groupFilter = isPerson ? { userId: group.userId } : { chain: group.chain };
    const title = joinDetails([scopeLabel, name]);
    return (
      <CoverageRow
        grouping={grouping}
        name={name}
        coverage={group}
        onPress={() => openReportScreen("visits", { ...filter, ...groupFilter, title })}
      />
    );
  }

  const screenTitle = joinDetails([scopeLabel, t(`reports.visits.groupings.${grouping}`)]);
  return (
    <Screen header={<StackHeader title={screenTitle} />}>
      <PagedCardList
        pagedQuery={pagedQuery}
        header={<RangeHeader range={range} onChange={setRange} />}
        getKey={(group) => ("userId" in group ? group.userId : `chain/${group.chain}`)}
        renderRow={renderGroup}
        empty={<NoDataState />}
      />
    </Screen>
  );
}
