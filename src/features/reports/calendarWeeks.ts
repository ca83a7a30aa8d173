import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

import type { CalendarDate } from "@/lib/dates";

/** Splits consecutive days into Monday-based weeks, each keyed by ISO weekday. */
export function groupByWeek<Day extends { date: CalendarDate }>(days: Day[]): Map<number, Day>[] {
  const weeks: Map<number, Day>[] = [];
  for (const day of days) {
    const isoWeekday = getISODay(parseISO(day.date));
    if (weeks.length === 0 || isoWeekday === 1) weeks.push(new Map());
    weeks.at(-1)?.set(isoWeekday, day);
  }
  return weeks;
}
