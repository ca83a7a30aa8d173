import { useForm, type UseFormReturn } from "react-hook-form";

import type { Survey } from "@/api/generated";
import { useToday } from "@/features/session/useSession";
import { addCalendarDays, type CalendarDate } from "@/lib/dates";

import { toFieldDraft } from "./fieldDrafts";
import type { BuilderValues } from "./useFieldDrafts";

const DEFAULT_DURATION_DAYS = 30;

interface SurveyValues extends BuilderValues, Pick<Survey, "storeIds"> {
  dateRange: { startDate: CalendarDate; endDate: CalendarDate };
}

export type SurveyForm = UseFormReturn<SurveyValues>;

export function useSurveyForm(survey: Survey | null): SurveyForm {
  const today = useToday();
  return useForm<SurveyValues>({
    defaultValues: {
      name: survey?.title ?? "",
      dateRange: {
        startDate: survey?.activeFrom ?? today,
        endDate: survey?.activeTo ?? addCalendarDays(today, DEFAULT_DURATION_DAYS),
      },
      storeIds: survey?.storeIds ?? null,
      fields: survey?.questions.map(toFieldDraft) ?? [],
    },
  });
}
