import { useState } from "react";

import type { ReportPeriod } from "@/api/generated";
import { useToday } from "@/features/session/useSession";
import type { CalendarDate } from "@/lib/dates";

import { type DateRange, getPeriodRange } from "./dateRanges";

export interface AttendancePeriod {
  period: ReportPeriod;
  date: CalendarDate;
  /** The day, week or month that contains `date`. */
  range: DateRange;
  setPeriod: (period: ReportPeriod) => void;
  setDate: (date: CalendarDate) => void;
}

/** Without `initialDate`, the date follows today, also past midnight, until the user picks one. */
export function useAttendancePeriod(
  initialPeriod: ReportPeriod,
  initialDate?: CalendarDate,
): AttendancePeriod {
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const [date = today, setDate] = useState(initialDate);
  return { period, date, range: getPeriodRange(period, date), setPeriod, setDate };
}
