import type { UseFormReturn } from "react-hook-form";

import type { Schedule } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { useTranslation } from "@/locales/useTranslation";

import type { ScheduleValues } from "./useScheduleForm";

export function useScheduleSave(
  form: UseFormReturn<ScheduleValues>,
  schedule: Schedule | null,
): Editor {
  const { t } = useTranslation();
  const saveItem = useItemSave("schedules", schedule);
  return useEditor({
    form,
    async saveValues({ dateRange, ...values }) {
      await saveItem({ ...values, validFrom: dateRange.startDate, validTo: dateRange.endDate });
      return t("schedules.saved");
    },
  });
}
