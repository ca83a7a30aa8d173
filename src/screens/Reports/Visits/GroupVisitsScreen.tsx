import { type ReactNode, useState } from "react";

import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useReportParams } from "@/features/reports/navigation";

import { VisitReportView } from "./VisitReportView";
import { RangeHeader } from "../Filters/RangeHeader";

/** The visits report of one person or chain. */
export function GroupVisitsScreen(): ReactNode {
  const { title, startDate, endDate, userId, chain } = useReportParams<"visits">();
  const [range, setRange] = useState({ startDate, endDate });
  return (
    <Screen header={<StackHeader title={title} />}>
      <VisitReportView
        filter={{ ...range, userId, chain }}
        scopeLabel={title}
        header={<RangeHeader range={range} onChange={setRange} />}
      />
    </Screen>
  );
}
