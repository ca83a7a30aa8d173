import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";
import { setISODay } from "date-fns/setISODay";

import { type CalendarDate, getLocalTime, HOUR_MS, type Instant, MINUTE_MS } from "@/lib/dates";

import type { Translator } from "./translator";

/** In English: Monday, 11 January; Mon 11 Jan; 11 Jan; 11 Jan 2027; January 2027. */
export type DateStyle = "longDate" | "weekdayDate" | "shortDate" | "fullDate" | "month";
export type WeekdayStyle = keyof typeof WEEKDAY_PATTERNS;

export interface Formatter {
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string;
  formatWeekday(isoWeekday: number, style: WeekdayStyle): string;
  formatTime(instant: Instant): string;
  formatTimeRange(start: Instant, end: Instant): string;
  /** Rounds `durationMs` to the nearest minute. */
  formatDuration(durationMs: number): string;
  formatAge(ageMs: number): string;
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatDistance(distanceM: number): string;
}

const DATE_LOCALES = { en: enGB, es };
const WEEKDAY_PATTERNS = { narrow: "EEEEE", short: "EEE", long: "EEEE" };
const DAY_MS = 24 * HOUR_MS;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function createFormatter(translator: Translator, timeZone: string): Formatter {
  const { language, languageTag, t } = translator;
  const options = { locale: DATE_LOCALES[language] };
  // Constructing a NumberFormat is slow on Hermes.
  const numberFormats: Record<number, Intl.NumberFormat> = {};

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return capitalizeText(format(parseISO(date), t(`format.${style}`), options));
  }

  function formatNumber(value: number, maximumFractionDigits = 2): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(languageTag, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  }

  return {
    formatDate,
    formatDuration,
    formatNumber,
    formatTime: (instant) => getLocalTime(instant, timeZone),
    formatTimeRange: (start, end) =>
      `${getLocalTime(start, timeZone)}–${getLocalTime(end, timeZone)}`,

    formatDateRange(startDate, endDate) {
      const [start, end] = [parseISO(startDate), parseISO(endDate)];
      if (startDate === endDate) return formatDate(startDate, "weekdayDate");
      if (start.getFullYear() !== end.getFullYear()) {
        return `${formatDate(startDate, "fullDate")} – ${formatDate(endDate, "fullDate")}`;
      }
      if (start.getMonth() !== end.getMonth()) {
        return `${formatDate(startDate, "shortDate")} – ${formatDate(endDate, "shortDate")}`;
      }
      return `${start.getDate()}–${formatDate(endDate, "shortDate")}`;
    },

    formatWeekday(isoWeekday, style) {
      return capitalizeText(format(setISODay(0, isoWeekday), WEEKDAY_PATTERNS[style], options));
    },

    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t("format.justNow");
      const dayCount = Math.floor(ageMs / DAY_MS);
      const completedMinutesMs = ageMs - (ageMs % MINUTE_MS);
      const duration =
        dayCount > 0 ? t("format.days", { count: dayCount }) : formatDuration(completedMinutesMs);
      return t("format.ago", { duration });
    },

    formatDistance(distanceM) {
      return Math.round(distanceM) < 1000
        ? `${formatNumber(distanceM, 0)} m`
        : `${formatNumber(distanceM / 1000, 1)} km`;
    },
  };
}
