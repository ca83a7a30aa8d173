import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { setDate } from "date-fns/setDate";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

import type { ReportPeriod } from "@/api/generated";
import { addCalendarDays, type CalendarDate, toCalendarDate } from "@/lib/dates";

/** Both dates are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export type Period = ReportPeriod | "halfMonthly";

/** The server refuses a longer range. */
export const MAX_RANGE_DAYS = 731;
const FIRST_HALF_LAST_DAY = 15;

const PERIOD_BOUNDS: Record<Period, (date: Date) => [start: Date, end: Date]> = {
  daily: (date) => [date, date],
  weekly: (date) => [startOfISOWeek(date), endOfISOWeek(date)],
  monthly: (date) => [startOfMonth(date), endOfMonth(date)],
  halfMonthly: (date) =>
    date.getDate() <= FIRST_HALF_LAST_DAY
      ? [startOfMonth(date), setDate(date, FIRST_HALF_LAST_DAY)]
      : [setDate(date, FIRST_HALF_LAST_DAY + 1), endOfMonth(date)],
};

/** Returns the day, week, half-month or month that contains `date`. */
export function getPeriodRange(period: Period, date: CalendarDate): DateRange {
  const [start, end] = PERIOD_BOUNDS[period](parseISO(date));
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function isWholePeriod(range: DateRange, period: Period): boolean {
  return isSameRange(range, getPeriodRange(period, range.startDate));
}

/** A month or half-month is followed by another, and any other range by one of the same length. */
export function getAdjacentRange(range: DateRange, direction: -1 | 1): DateRange {
  const { startDate, endDate } = range;
  for (const period of ["monthly", "halfMonthly"] as const) {
    if (!isWholePeriod(range, period)) continue;
    return getPeriodRange(period, addCalendarDays(direction < 0 ? startDate : endDate, direction));
  }
  const dayCount = countDays(range);
  return {
    startDate: addCalendarDays(startDate, direction * dayCount),
    endDate: addCalendarDays(endDate, direction * dayCount),
  };
}

/** Sets one bound of `range`, and moves the other if needed to span 1 to `MAX_RANGE_DAYS` days. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: CalendarDate,
): DateRange {
  const updatedRange = { ...range, [bound]: date };
  const dayCount = Math.min(Math.max(countDays(updatedRange), 1), MAX_RANGE_DAYS);
  return bound === "startDate"
    ? { startDate: date, endDate: addCalendarDays(date, dayCount - 1) }
    : { startDate: addCalendarDays(date, 1 - dayCount), endDate: date };
}
