import type { Survey } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { useTranslation } from "@/locales/useTranslation";

import { toFormField } from "./fieldDrafts";
import type { SurveyForm } from "./useSurveyForm";

export function useSurveySave(form: SurveyForm, survey: Survey | null): Editor {
  const { t } = useTranslation();
  const saveItem = useItemSave("surveys", survey);
  return useEditor({
    form,
    async saveValues({ name, dateRange, storeIds, fields }) {
      await saveItem({
        title: name,
        activeFrom: dateRange.startDate,
        activeTo: dateRange.endDate,
        storeIds,
        questions: fields.map(toFormField),
      });
      return t("formBuilder.surveys.saved");
    },
  });
}
