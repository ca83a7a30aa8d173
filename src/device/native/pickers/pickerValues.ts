import { parseISO } from "date-fns/parseISO";

import type { DateTimePickerProps } from "@/device/pickers";
import { type CalendarDate, type ClockTime, getLocalTime, toCalendarDate } from "@/lib/dates";

/** A clock time is shown in UTC, where daylight saving never skips or repeats an hour. */
const CLOCK_TIME_ZONE = "UTC";

interface PickerOptions {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

/** Noon stays on its date even if JavaScript and the system disagree about the UTC offset. */
function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

function clampDate(
  date: CalendarDate,
  minDate?: CalendarDate,
  maxDate?: CalendarDate,
): CalendarDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}

export function buildPickerOptions(props: DateTimePickerProps): PickerOptions {
  const { mode, value, minDate, maxDate } = props;
  if (mode === "time") {
    return { value: parseISO(`2000-01-01T${value}Z`), timeZoneName: CLOCK_TIME_ZONE };
  }
  return {
    value: toLocalNoon(clampDate(value, minDate, maxDate)),
    minimumDate: minDate ? toLocalNoon(minDate) : undefined,
    maximumDate: maxDate ? toLocalNoon(maxDate) : undefined,
  };
}

export function formatPickedValue(
  mode: DateTimePickerProps["mode"],
  date: Date,
): CalendarDate | ClockTime {
  return mode === "time" ? getLocalTime(date.getTime(), CLOCK_TIME_ZONE) : toCalendarDate(date);
}
