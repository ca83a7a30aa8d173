import type { Survey } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { toFormField } from "./fieldDrafts";
import type { SurveyForm } from "./useSurveyForm";

export function useSurveySave(form: SurveyForm, survey: Survey | null): Editor {
  const api = useApi();
  const { t } = useTranslation();
  return useEditor({
    form,
    async saveValues({ name, dateRange, storeIds, fields }) {
      const body = {
        title: name,
        activeFrom: dateRange.startDate,
        activeTo: dateRange.endDate,
        storeIds,
        questions: fields.map(toFormField),
      };
      if (survey) await api.updateSurvey({ path: { id: survey.id }, body });
      else await api.createSurvey({ body });
      return t("formBuilder.surveys.saved");
    },
  });
}
