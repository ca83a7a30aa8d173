import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { AnswerInput } from "@/features/answers/draftValues";
import { useTranslation } from "@/locales/useTranslation";
import { LIMITED_FONT_SCALE } from "@/theme/typography";

import { ProductImage } from "../ProductImage";
import type { ProductSummary } from "./fieldRows";
import { NumberInput } from "./TextInputs";
import { YesNoInput } from "./YesNoInput";

const NUMBER_WIDTH = 76;

interface Props {
  input: AnswerInput;
  product: ProductSummary;
  nextInputKey: string | undefined;
}

export function ProductInput({ input, product, nextInputKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md">
      <ProductImage product={product} />
      <Column fill>
        <Text variant="bodyStrong">{product.name}</Text>
        {product.sku ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {t("answers.sku", { sku: product.sku })}
          </Text>
        ) : null}
      </Column>
      {input.field.type === "number" ? (
        <Column style={{ width: NUMBER_WIDTH * Math.min(fontScale, LIMITED_FONT_SCALE) }}>
          <NumberInput input={input} label={product.name} nextInputKey={nextInputKey} />
        </Column>
      ) : (
        <YesNoInput input={input} label={product.name} />
      )}
    </Row>
  );
}
