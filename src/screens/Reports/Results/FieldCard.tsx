import type { ComponentType, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FieldSummary, FieldType } from "@/api/generated";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useCountFormatter } from "@/features/reports/figures";
import { openReportScreen } from "@/features/reports/navigation";
import type { AnswerFilter } from "@/features/reports/reportFilters";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { ProductSummaries } from "./ProductSummaries";
import { PhotoSamples, TextSamples } from "./Samples";
import { NumberSummary, OptionShares, YesNoShares } from "./Statistics";
import type { FigureParams, SummaryProps } from "./summaryProps";

const SUMMARY_COMPONENTS: Record<FieldType, ComponentType<SummaryProps>> = {
  single_choice: OptionShares,
  multiple_choice: OptionShares,
  yes_no: YesNoShares,
  number: NumberSummary,
  product_list: ProductSummaries,
  text: TextSamples,
  photo: PhotoSamples,
};

interface Props {
  field: FieldSummary;
  filter: AnswerFilter;
}

export function FieldCard({ field, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const formatCount = useCountFormatter();
  const hasAnswers = field.answerCount > 0;
  // The answers of a product list are listed per product.
  const isProductList = field.type === "product_list";

  function openAnswers(figureParams: FigureParams = {}): void {
    openReportScreen("answers", {
      ...filter,
      ...figureParams,
      title: field.label,
      fieldKey: field.key,
      fieldVersion: String(field.version),
      valueType: isProductList ? field.productValueType : field.type,
    });
  }

  const Summary = SUMMARY_COMPONENTS[field.type];
  return (
    <Card style={styles.card}>
      <ListRow
        title={field.label}
        subtitle={joinDetails([
          formatCount("reports.results.answerCount", field.answerCount),
          field.removed && t("reports.results.removedField"),
        ])}
        onPress={hasAnswers && !isProductList ? openAnswers : undefined}
      />
      {hasAnswers && <Summary field={field} onOpenAnswers={openAnswers} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
