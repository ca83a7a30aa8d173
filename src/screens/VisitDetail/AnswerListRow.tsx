import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { AnswerRow } from "@/features/visitDetail/answerRows";
import { useTranslation } from "@/locales/useTranslation";
import { MediaImage } from "@/screens/shared/MediaImage";
import { ProductImage } from "@/screens/shared/ProductImage";
import { SPACING } from "@/theme/metrics";

import { AnswerValue } from "./AnswerValue";

export interface PhotoSelection {
  title: string;
  photoUrls: string[];
  initialIndex: number;
}

interface Props {
  row: AnswerRow;
  onOpenPhoto: (selection: PhotoSelection) => void;
}

export function AnswerListRow({ row, onOpenPhoto }: Props): ReactNode {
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

  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {row.field.label}
      </Text>
      {row.kind === "field" && <FieldAnswer row={row} onOpenPhoto={onOpenPhoto} />}
    </Column>
  );
}

function FieldAnswer({ row, onOpenPhoto }: Props & { row: { kind: "field" } }): ReactNode {
  const { t } = useTranslation();
  const { field, answer } = row;
  if (field.type !== "photo" || !Array.isArray(answer)) return <AnswerValue answer={answer} />;

  return (
    <Row wrap gap="sm" style={styles.photos}>
      {answer.map((photoUrl, index) => {
        const label = t("camera.viewer.position", { number: index + 1, total: answer.length });
        return (
          <Touchable
            key={photoUrl}
            aria-label={label}
            onPress={() =>
              onOpenPhoto({ title: field.label, photoUrls: answer, initialIndex: index })
            }
          >
            <MediaImage url={photoUrl} accessibilityLabel={label} style={styles.photo} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  photos: { marginTop: SPACING.xs },
  photo: { width: 100, height: 100 },
});
