import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Column } from "@/components/Layout";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { buildDraftRules } from "@/features/formBuilder/fieldProblems";
import { useTranslation } from "@/locales/useTranslation";

import { MultiItemPickerField } from "../Pickers/MultiItemPickerField";

const VALUE_TYPES = ["number", "yes_no"] as const;

export function ProductsSection({ control }: { control: Control<FieldDraft> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: "productIds",
    rules: buildDraftRules("productIds", t),
  });
  const { value: productIds, onChange: setProductIds } = field;
  const { value: valueType, onChange: setValueType } = useController({
    control,
    name: "productValueType",
  }).field;
  const productsById = useItemsByIds("products", productIds).data;
  const activeIds = productIds.filter((id) => productsById?.get(id)?.active !== false);
  const deactivatedCount = productIds.length - activeIds.length;

  return (
    <>
      <MultiItemPickerField
        catalogue="products"
        label={t("manage.catalogues.products")}
        placeholder={t("formBuilder.products.choose")}
        values={productIds}
        onChange={setProductIds}
        error={fieldState.error?.message}
      />
      {/* The picker lists active products only, so it cannot deselect these. */}
      {deactivatedCount > 0 && (
        <Banner
          tone="warning"
          title={t("formBuilder.products.deactivated", { count: deactivatedCount })}
          action={{
            label: t("formBuilder.products.removeDeactivated"),
            onPress: () => setProductIds(activeIds),
          }}
        />
      )}
      <Column gap="sm">
        <Text variant="label">{t("formBuilder.products.valueType")}</Text>
        <SegmentedControl
          segments={VALUE_TYPES.map((value) => ({
            value,
            label: t(`formBuilder.types.${value}.name`),
          }))}
          value={valueType}
          onChange={setValueType}
        />
      </Column>
    </>
  );
}
