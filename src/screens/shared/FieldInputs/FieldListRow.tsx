import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CardCell } from "@/components/CardList";
import { FieldError } from "@/components/FieldError";
import { Column } from "@/components/Layout";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import type { AnswerInput } from "@/features/answers/draftValues";
import { useTranslation } from "@/locales/useTranslation";
import { CARD_PADDING, SPACING } from "@/theme/metrics";

import { ChoiceInput } from "./ChoiceInput";
import { FieldLabel } from "./FieldLabel";
import type { FieldRow } from "./fieldRows";
import { PhotoInput } from "./PhotoInput";
import { ProductInput } from "./ProductInput";
import { FreeTextInput, NumberInput } from "./TextInputs";
import { useAnswerInput, useFieldList } from "./useAnswerInput";
import { YesNoInput } from "./YesNoInput";

const MAX_PRODUCT_COUNT_WITHOUT_SEARCH = 8;

interface Props {
  row: FieldRow;
  /** The search text of a product list. */
  query: string;
  onQueryChange: (query: string) => void;
}

export function FieldListRow(props: Props): ReactNode {
  const { layout } = useFieldList();
  const { input, product, nextInputKey } = props.row;
  const [first, last] = [!product, !nextInputKey];

  const content = (
    <Column gap="sm" style={[styles.row, first && styles.firstRow, last && styles.lastRow]}>
      {product ? (
        <ProductInput input={input} product={product} nextInputKey={nextInputKey} />
      ) : (
        <>
          <FieldLabel field={input.field} />
          <FieldControl {...props} />
        </>
      )}
      <InputError input={input} />
    </Column>
  );

  if (layout === "question") return content;
  return (
    <Column style={last && styles.cardEnd}>
      <CardCell first={first} last={last} divided={false}>
        {content}
      </CardCell>
    </Column>
  );
}

function InputError({ input }: { input: AnswerInput }): ReactNode {
  return <FieldError message={useAnswerInput(input).error} />;
}

function FieldControl(props: Props): ReactNode {
  const { input } = props.row;
  switch (input.field.type) {
    case "number":
      return <NumberInput input={input} label={input.field.label} />;
    case "text":
      return <FreeTextInput input={input} />;
    case "single_choice":
    case "multiple_choice":
      return <ChoiceInput input={input} />;
    case "yes_no":
      return <YesNoInput input={input} label={input.field.label} />;
    case "photo":
      return <PhotoInput input={input} />;
    case "product_list":
      return <ProductSearch {...props} />;
  }
}

function ProductSearch({ row, query, onQueryChange }: Props): ReactNode {
  const { t } = useTranslation();
  if (row.input.field.productIds.length <= MAX_PRODUCT_COUNT_WITHOUT_SEARCH) return null;
  return (
    <>
      <SearchField
        value={query}
        onChangeText={onQueryChange}
        placeholder={t("answers.searchProducts")}
      />
      {!row.nextInputKey && (
        <Text color="textMuted" align="center">
          {t("common.noMatches.title")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  firstRow: { paddingTop: CARD_PADDING },
  lastRow: { paddingBottom: CARD_PADDING },
  cardEnd: { paddingBottom: SPACING.md },
});
