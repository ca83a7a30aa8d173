import type { CalendarDate } from "@/lib/dates";

/** The dates on which a survey or a schedule applies. Both are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}
