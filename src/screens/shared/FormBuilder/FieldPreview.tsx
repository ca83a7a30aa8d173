import { type ReactNode, useState } from "react";

import { Column } from "@/components/Layout";
import { Section } from "@/components/Section";
import { useDevice } from "@/device/Device";
import { AnswerEditor } from "@/features/answers/AnswerEditor";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { type FieldDraft, toFormField } from "@/features/formBuilder/fieldDrafts";
import { useTranslation } from "@/locales/useTranslation";

import { FieldListRow } from "../FieldInputs/FieldListRow";
import { buildFieldRows, type ProductSummary } from "../FieldInputs/fieldRows";
import { FieldListContext } from "../FieldInputs/useAnswerInput";

/** These rows are not virtualised. `FormPreview` shows every product. */
const MAX_PRODUCT_COUNT = 3;

/** Shows a valid draft as a worker will see it. */
export function FieldPreview({ draft }: { draft: FieldDraft }): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const [context] = useState(() => ({
    editor: new AnswerEditor(system.getThousandsSeparator()),
    layout: "cards" as const,
    numberInputs: new Map(),
  }));
  const field = toFormField({ ...draft, productIds: draft.productIds.slice(0, MAX_PRODUCT_COUNT) });
  const productsById = useItemsByIds("products", field.productIds).data;

  function getProduct(id: string): ProductSummary {
    return productsById?.get(id) ?? { id, name: "…", sku: "", imageUrl: null };
  }

  return (
    <Section title={t("formBuilder.preview.title")}>
      <FieldListContext value={context}>
        <Column>
          {buildFieldRows([field], getProduct, {}).map((row) => (
            <FieldListRow key={row.input.key} row={row} query="" onQueryChange={() => {}} />
          ))}
        </Column>
      </FieldListContext>
    </Section>
  );
}
