import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { useFormatter, useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { type DateRange, getAdjacentRange, getPeriodRange, isWholePeriod } from "./dateRanges";

export interface RangePreset {
  label: string;
  range: DateRange;
}

/** Names a whole month, or else the dates. The year is omitted only for the current one. */
export function useRangeLabel(range: DateRange): string {
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  if (isWholePeriod(range, "monthly")) return formatDate(range.startDate, "month");

  const label = formatDateRange(range.startDate, range.endDate);
  const start = parseISO(range.startDate);
  const needsYear =
    isSameYear(start, parseISO(range.endDate)) && !isSameYear(start, parseISO(today));
  return needsYear ? `${label} ${start.getFullYear()}` : label;
}

/** The current and the previous day, week, half-month and month. */
export function useRangePresets(): RangePreset[] {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();

  return (["daily", "weekly", "halfMonthly", "monthly"] as const).flatMap((period) => {
    const current = getPeriodRange(period, today);
    const ranges = { current, previous: getAdjacentRange(current, -1) };
    return (["current", "previous"] as const).map((offset) => {
      const range = ranges[offset];
      const label =
        period === "halfMonthly"
          ? formatDateRange(range.startDate, range.endDate)
          : t(`reports.range.presets.${period}.${offset}`);
      return { label, range };
    });
  });
}
