import type { UseFormReturn } from "react-hook-form";

import type { Form } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { useTranslation } from "@/locales/useTranslation";

import { toFormField } from "./fieldDrafts";
import type { MetricFormValues } from "./useMetricForm";

export function useMetricFormSave(
  form: UseFormReturn<MetricFormValues>,
  metricForm: Form | null,
): Editor {
  const { t } = useTranslation();
  const saveItem = useItemSave("forms", metricForm);
  return useEditor({
    form,
    async saveValues({ name, required, fields }) {
      await saveItem({ name, required, fields: fields.map(toFormField) });
      return t("formBuilder.forms.saved");
    },
  });
}
