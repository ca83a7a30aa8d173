import type { ReactNode } from "react";

import type { ProductSummary } from "@/api/generated";
import { useCountFormatter } from "@/features/reports/figures";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { ProductImage } from "@/screens/shared/ProductImage";

import { FigureRow } from "../FigureRow";
import { ExpandableList } from "./ExpandableList";
import type { SummaryProps } from "./summaryProps";

function ProductRow({
  product,
  onPress,
}: {
  product: ProductSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatCount = useCountFormatter();
  const { formatNumber } = useFormatter();
  const { name, number, yesNo, answerCount } = product;

  function describeResult(): string | undefined {
    if (number) return t("reports.results.mean", { mean: formatNumber(number.mean) });
    return yesNo ? t("reports.results.yesShare", { percent: yesNo.yesPercent }) : undefined;
  }

  const rangeText =
    number &&
    t("reports.results.range", { min: formatNumber(number.min), max: formatNumber(number.max) });
  return (
    <FigureRow
      leading={<ProductImage product={product} size={40} />}
      title={name}
      figure={describeResult()}
      subtitle={joinDetails([rangeText, formatCount("reports.results.answerCount", answerCount)])}
      onPress={answerCount > 0 ? onPress : undefined}
    />
  );
}

export function ProductSummaries({ field, onOpenAnswers }: SummaryProps): ReactNode {
  return (
    <ExpandableList
      items={field.products}
      renderRow={(product) => (
        <ProductRow
          key={product.productId}
          product={product}
          onPress={() => onOpenAnswers({ productId: product.productId, itemLabel: product.name })}
        />
      )}
    />
  );
}
