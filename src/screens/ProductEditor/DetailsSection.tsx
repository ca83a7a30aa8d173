import type { ReactNode } from "react";

import { FormTextField } from "@/components/FormTextField";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import type { ProductForm } from "@/features/productEditor/useProductForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { buildNextFieldProps } from "@/screens/shared/Catalogue/nextField";

export function DetailsSection({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t("manage.editor.details")}>
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText(t("manage.editor.nameRequired"))}
        label={t("products.name")}
        maxLength={MAX_LENGTH.name}
        {...buildNextFieldProps(form, "sku")}
      />
      <FormTextField
        control={form.control}
        name="sku"
        rules={requireText(t("products.skuRequired"))}
        label={t("products.sku")}
        hint={t("products.skuHint")}
        maxLength={MAX_LENGTH.code}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSection>
  );
}
