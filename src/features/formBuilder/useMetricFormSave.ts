import type { UseFormReturn } from "react-hook-form";

import type { Form } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { toFormField } from "./fieldDrafts";
import type { MetricFormValues } from "./useMetricForm";

export function useMetricFormSave(
  form: UseFormReturn<MetricFormValues>,
  metricForm: Form | null,
): Editor {
  const api = useApi();
  const { t } = useTranslation();
  return useEditor({
    form,
    async saveValues({ name, required, fields }) {
      const body = { name, required, fields: fields.map(toFormField) };
      if (metricForm) await api.updateForm({ path: { id: metricForm.id }, body });
      else await api.createForm({ body });
      return t("formBuilder.forms.saved");
    },
  });
}
