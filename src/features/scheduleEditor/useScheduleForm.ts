import {
  useController,
  type UseControllerReturn,
  useForm,
  type UseFormReturn,
} from "react-hook-form";

import type { Schedule } from "@/api/generated";
import type { DateRange } from "@/features/catalogue/dateRange";
import { useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

const MAX_STOP_COUNT = 200;

/** `userId` is empty until a person is chosen. */
export interface ScheduleValues extends Pick<Schedule, "userId" | "weekdays" | "storeIds"> {
  dateRange: DateRange;
}

export type ScheduleControllers = {
  [Name in keyof ScheduleValues]: UseControllerReturn<ScheduleValues, Name>;
};

export function useScheduleForm(schedule: Schedule | null): {
  form: UseFormReturn<ScheduleValues>;
  controllers: ScheduleControllers;
} {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm<ScheduleValues>({
    defaultValues: {
      userId: schedule?.userId ?? "",
      weekdays: schedule?.weekdays ?? [],
      dateRange: { startDate: schedule?.validFrom ?? today, endDate: schedule?.validTo ?? null },
      storeIds: schedule?.storeIds ?? [],
    },
  });
  const { control } = form;

  // Registered in screen order, which decides the invalid input that is scrolled into view.
  const userId = useController({
    control,
    name: "userId",
    rules: { required: t("schedules.person.required") },
  });
  const weekdays = useController({
    control,
    name: "weekdays",
    rules: { required: t("schedules.weekdaysRequired") },
  });
  const dateRange = useController({ control, name: "dateRange" });
  const storeIds = useController({
    control,
    name: "storeIds",
    rules: {
      required: t("schedules.stops.required"),
      validate: (ids) =>
        ids.length <= MAX_STOP_COUNT || t("schedules.stops.tooMany", { max: MAX_STOP_COUNT }),
    },
  });
  return { form, controllers: { userId, weekdays, dateRange, storeIds } };
}
