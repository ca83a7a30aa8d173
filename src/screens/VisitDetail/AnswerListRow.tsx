import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { AnswerRow } from "@/features/visitDetail/answerRows";
import { useTranslation } from "@/locales/useTranslation";
import { AnswerValue } from "@/screens/shared/AnswerValue";
import { PhotoGrid } from "@/screens/shared/PhotoGrid";
import { ProductImage } from "@/screens/shared/ProductImage";
import { SPACING } from "@/theme/metrics";

export function AnswerListRow({ row }: { row: AnswerRow }): ReactNode {
  const { t } = useTranslation();

  if (row.kind === "product") {
    const product = row.product ?? { name: t("visitDetail.unknownProduct"), imageUrl: null };
    return (
      <ListRow
        leading={<ProductImage product={product} />}
        title={product.name}
        trailing={<AnswerValue answer={row.answer} />}
      />
    );
  }

  const label = (
    <Text variant="caption" color="textSecondary">
      {row.field.label}
    </Text>
  );

  if (row.kind === "field" && row.field.type === "photo" && Array.isArray(row.answer)) {
    return (
      <Column gap="sm" style={styles.photoRow}>
        {label}
        <PhotoGrid title={row.field.label} photoUrls={row.answer} />
      </Column>
    );
  }

  return (
    <Column gap="xs" style={styles.row}>
      {label}
      {row.kind === "field" && <AnswerValue answer={row.answer} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  photoRow: { paddingTop: SPACING.md },
});
