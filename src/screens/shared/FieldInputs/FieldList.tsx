import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { FormField } from "@/api/generated";
import { Column } from "@/components/Layout";
import { useBottomInset } from "@/components/useBottomInset";
import type { AnswerEditor } from "@/features/answers/AnswerEditor";
import { useTranslation } from "@/locales/useTranslation";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { FieldListRow } from "./FieldListRow";
import { buildFieldRows, type FieldRow, type ProductSummary } from "./fieldRows";
import { type FieldLayout, FieldListContext } from "./useAnswerInput";

interface Props {
  fields: FormField[];
  /** Those that the product lists among `fields` refer to. */
  products: ProductSummary[];
  editor: AnswerEditor;
  layout?: FieldLayout;
  /** Scrolls with the fields. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The virtualised body of a form. It scrolls to the first problem whenever validation fails. */
export function FieldList({
  fields,
  products,
  editor,
  layout = "cards",
  header,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + SPACING.sm;
  const listRef = useRef<FlashListRef<FieldRow>>(null);
  const context = useMemo(() => ({ editor, layout, numberInputs: new Map() }), [editor, layout]);
  const failureCount = useStore(editor.state, (state) => state.failureCount);
  const [search, setSearch] = useState({ failureCount, queries: {} as Record<string, string> });
  // A search could hide an invalid product, so a failed validation clears it.
  if (search.failureCount !== failureCount) setSearch({ failureCount, queries: {} });
  const { queries } = search;

  const productById = useMemo(
    () => new Map(products.map((product) => [product.id, product])),
    [products],
  );
  const rows = useMemo(() => {
    const getProduct = (id: string): ProductSummary =>
      productById.get(id) ?? { id, name: t("answers.unknownProduct"), sku: "", imageUrl: null };
    return buildFieldRows(fields, getProduct, queries);
  }, [fields, productById, queries, t]);

  const scrollToFirstProblem = useEffectEvent(() => {
    const { problems } = editor.state.getState();
    const index = rows.findIndex((row) => problems[row.input.key]);
    if (index < 0) return;
    // The row above a product keeps the label of its list, or the previous product, in view.
    const topIndex = rows[index]?.product ? index - 1 : index;
    void listRef.current?.scrollToIndex({ index: topIndex, animated: true });
  });
  useEffect(() => scrollToFirstProblem(), [failureCount]);

  return (
    <FieldListContext value={context}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.input.key}
        getItemType={({ input, product }) => `${input.field.type}/${product ? "product" : "field"}`}
        renderItem={({ item: row }) => (
          <FieldListRow
            // Without it, a recycled input would keep the focus and edit another row's value.
            key={row.input.key}
            row={row}
            query={queries[row.input.key] ?? ""}
            onQueryChange={(query) =>
              setSearch({ failureCount, queries: { ...queries, [row.input.key]: query } })
            }
          />
        )}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={<Column style={{ paddingBottom }}>{footer}</Column>}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </FieldListContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
