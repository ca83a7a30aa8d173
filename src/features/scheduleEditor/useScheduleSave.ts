import type { UseFormReturn } from "react-hook-form";

import type { Schedule } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import type { ScheduleValues } from "./useScheduleForm";

export function useScheduleSave(
  form: UseFormReturn<ScheduleValues>,
  schedule: Schedule | null,
): Editor {
  const api = useApi();
  const { t } = useTranslation();
  return useEditor({
    form,
    async saveValues({ dateRange, ...values }) {
      const body = { ...values, validFrom: dateRange.startDate, validTo: dateRange.endDate };
      if (schedule) await api.updateSchedule({ path: { id: schedule.id }, body });
      else await api.createSchedule({ body });
      return t("schedules.saved");
    },
  });
}
