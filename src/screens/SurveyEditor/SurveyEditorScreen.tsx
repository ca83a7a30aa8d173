import type { ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";

import type { Survey } from "@/api/generated";
import { useSurveyForm } from "@/features/formBuilder/useSurveyForm";
import { useSurveySave } from "@/features/formBuilder/useSurveySave";
import { DateRangeFields } from "@/screens/shared/Catalogue/DateRangeFields";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { FormBuilder } from "@/screens/shared/FormBuilder/FormBuilder";

import { StoresSection } from "./StoresSection";

function SurveyEditor({ survey }: { survey: Survey | null }): ReactNode {
  const form = useSurveyForm(survey);
  const editor = useSurveySave(form, survey);
  const { value, onChange } = useController({ control: form.control, name: "dateRange" }).field;
  return (
    <FormProvider {...form}>
      <FormBuilder catalogue="surveys" item={survey} editor={editor}>
        <DateRangeFields value={value} onChange={onChange} />
        <StoresSection form={form} />
      </FormBuilder>
    </FormProvider>
  );
}

export function SurveyEditorScreen(): ReactNode {
  return (
    <EditorLoader catalogue="surveys" renderEditor={(survey) => <SurveyEditor survey={survey} />} />
  );
}
