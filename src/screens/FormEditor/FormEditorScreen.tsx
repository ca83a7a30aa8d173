import type { ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";

import type { Form } from "@/api/generated";
import { SwitchRow } from "@/components/SwitchRow";
import { useMetricForm } from "@/features/formBuilder/useMetricForm";
import { useMetricFormSave } from "@/features/formBuilder/useMetricFormSave";
import { useTranslation } from "@/locales/useTranslation";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { FormBuilder } from "@/screens/shared/FormBuilder/FormBuilder";

function FormEditor({ metricForm }: { metricForm: Form | null }): ReactNode {
  const { t } = useTranslation();
  const form = useMetricForm(metricForm);
  const editor = useMetricFormSave(form, metricForm);
  const { value, onChange } = useController({ control: form.control, name: "required" }).field;
  return (
    <FormProvider {...form}>
      <FormBuilder catalogue="forms" item={metricForm} editor={editor}>
        <SwitchRow
          title={t("formBuilder.forms.required")}
          subtitle={t("formBuilder.forms.requiredHint")}
          value={value}
          onChange={onChange}
        />
      </FormBuilder>
    </FormProvider>
  );
}

export function FormEditorScreen(): ReactNode {
  return (
    <EditorLoader
      catalogue="forms"
      renderEditor={(metricForm) => <FormEditor metricForm={metricForm} />}
    />
  );
}
