import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import { ListGroup } from "@/components/ListGroup";
import { SwitchRow } from "@/components/SwitchRow";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { useTranslation } from "@/locales/useTranslation";

export function RequirementSection({ control }: { control: Control<FieldDraft> }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "requiredField" }).field;
  const isProductList = useWatch({ control, name: "type" }) === "product_list";
  return (
    <ListGroup>
      <SwitchRow
        title={t("formBuilder.field.required")}
        subtitle={t(`formBuilder.field.${isProductList ? "requiredProductsHint" : "requiredHint"}`)}
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
