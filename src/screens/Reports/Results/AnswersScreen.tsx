import { type ReactNode, useState } from "react";

import { StackHeader } from "@/components/Header";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { useReportParams, type YesNoFilter } from "@/features/reports/navigation";
import { useAnswers } from "@/features/reports/reportQueries";
import { useItemName } from "@/features/reports/useItemName";
import { useRangeLabel } from "@/features/reports/useRangeLabels";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { PagedCardList } from "@/screens/shared/PagedCardList";

import { NoDataState } from "../ReportStates";
import { AnswerRow } from "./AnswerRow";

const YES_NO_VALUES = { all: null, yes: true, no: false };

/** The responses behind one figure of the results. */
export function AnswersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { title, itemLabel, valueType, fieldVersion, yesNo, ...filter } =
    useReportParams<"answers">();
  const [yesNoFilter, setYesNoFilter] = useState<YesNoFilter>(yesNo ?? "all");
  const pagedQuery = useAnswers({
    ...filter,
    fieldVersion: Number(fieldVersion),
    yesNo: YES_NO_VALUES[yesNoFilter],
  });
  const filterLabels = [
    itemLabel,
    useRangeLabel(filter),
    useItemName("users", filter.userId),
    filter.chain === "" ? t("reports.filters.chains.none") : filter.chain,
    useItemName("stores", filter.storeId),
  ];

  const header = (
    <>
      <Column gap="xxs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{joinDetails(filterLabels)}</Text>
      </Column>
      {valueType === "yes_no" && (
        <SegmentedControl
          segments={[
            { value: "all", label: t("reports.results.allAnswers") },
            { value: "yes", label: t("answers.yes") },
            { value: "no", label: t("answers.no") },
          ]}
          value={yesNoFilter}
          onChange={setYesNoFilter}
        />
      )}
    </>
  );

  const screenTitle = t(
    valueType === "photo" ? "reports.results.photos" : "reports.results.responses",
  );
  return (
    <Screen header={<StackHeader title={screenTitle} />}>
      <PagedCardList
        pagedQuery={pagedQuery}
        header={header}
        getKey={(answer) => answer.id}
        getSectionTitle={(answer) => formatDate(answer.date, "longDate")}
        renderRow={(answer) => <AnswerRow answer={answer} valueType={valueType} />}
        empty={<NoDataState />}
      />
    </Screen>
  );
}
