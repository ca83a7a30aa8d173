import { ISO_WEEKDAYS } from "@/lib/dates";
import type { Formatter } from "@/locales/formatter";
import type { Translate } from "@/locales/translator";

const MIN_RANGE_LENGTH = 3;

export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday].sort();
}

/** Returns "Every day", "Mon–Fri" or "Mon, Thu" for sorted `weekdays`. */
export function describeWeekdays(
  weekdays: number[],
  t: Translate,
  { formatWeekday }: Formatter,
): string {
  if (weekdays.length === ISO_WEEKDAYS.length) return t("schedules.everyDay");
  const names = weekdays.map((weekday) => formatWeekday(weekday, "short"));
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) + 1 === weekdays.length;
  return isConsecutive && names.length >= MIN_RANGE_LENGTH
    ? `${names[0]}–${names.at(-1)}`
    : names.join(", ");
}
