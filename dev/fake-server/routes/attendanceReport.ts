import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

import type {
  AttendanceDayItem,
  AttendancePeriodItem,
  AttendanceReport,
  AttendanceTotals,
  ReportPeriod,
  User,
} from "@/api/generated";
import {
  type CalendarDate,
  getEpochMsAt,
  HOUR_MS,
  SECOND_MS,
  toCalendarDate,
  toEpochMs,
  toTimestamp,
} from "@/lib/dates";

import { groupItems, sortItems, sumNumbers } from "../collections";
import { createRouter } from "../context";
import { paginateItems } from "../pagination";
import { listRequestedUsers } from "../scoping";
import { getCurrentDate, type State } from "../state";
import { filterByDay, getShift, listDates, listRouteStops } from "../workDays";

type DateRange = Pick<AttendanceReport, "startDate" | "endDate">;

const PERIOD_BOUNDS = {
  weekly: { getStart: startOfISOWeek, getEnd: endOfISOWeek },
  monthly: { getStart: startOfMonth, getEnd: endOfMonth },
};

function getPeriodRange(period: ReportPeriod, date: CalendarDate): DateRange {
  if (period === "daily") return { startDate: date, endDate: date };
  const { getStart, getEnd } = PERIOD_BOUNDS[period];
  return {
    startDate: toCalendarDate(getStart(parseISO(date))),
    endDate: toCalendarDate(getEnd(parseISO(date))),
  };
}

function convertToHours(seconds: number): number {
  return Number(((seconds * SECOND_MS) / HOUR_MS).toFixed(2));
}

function buildDayItem(state: State, user: User, date: CalendarDate): AttendanceDayItem {
  const { clockIn, clockOut, clockInAt, clockOutAt } = getShift(state, user, date);
  const dateHasEnded = date < getCurrentDate(state);
  const autoClosed = clockInAt !== null && clockOutAt === null && dateHasEnded;
  const endAt = autoClosed
    ? toTimestamp(getEpochMsAt(date, "23:59", state.organisation.timezone))
    : clockOutAt;
  const workedMs = clockInAt && endAt ? toEpochMs(endAt) - toEpochMs(clockInAt) : 0;
  const workedSeconds = Math.round(workedMs / SECOND_MS);
  const events = [clockIn, clockOut].filter((event) => event !== undefined);
  return {
    kind: "day",
    userId: user.id,
    userName: user.name,
    userCode: user.code,
    date,
    clockInAt,
    clockOutAt: endAt,
    workedSeconds,
    workedHours: convertToHours(workedSeconds),
    open: clockInAt !== null && endAt === null,
    absent: clockInAt === null && dateHasEnded && listRouteStops(state, user, date).length > 0,
    autoClosed,
    late: clockIn?.late ?? false,
    inZone: clockIn?.inZone ?? null,
    clockSkewed: events.some((event) => event.clockSkewed),
    syncedLate: events.some((event) => event.syncedLate),
    locationMocked: events.some((event) => event.locationMocked),
    positionMissing: events.some((event) => event.inZone === null),
    corrected: filterByDay(state.corrections, user, date).length > 0,
  };
}

function isVoided(day: AttendanceDayItem): boolean {
  return day.corrected && day.clockOutAt === day.clockInAt;
}

function computeTotals(days: AttendanceDayItem[]): AttendanceTotals {
  const presentDays = days.filter((day) => !day.absent && !isVoided(day));
  const autoClosedDays = days.filter((day) => day.autoClosed);
  const workedSeconds = sumNumbers(days.map((day) => day.workedSeconds));
  const autoClosedSeconds = sumNumbers(autoClosedDays.map((day) => day.workedSeconds));
  return {
    workedSeconds,
    workedHours: convertToHours(workedSeconds),
    autoClosedSeconds,
    autoClosedHours: convertToHours(autoClosedSeconds),
    daysPresent: presentDays.length,
    daysLate: presentDays.filter((day) => day.late).length,
    daysAbsent: days.filter((day) => day.absent).length,
    daysAutoClosed: autoClosedDays.length,
    daysOpen: days.filter((day) => day.open).length,
  };
}

function buildPeriodItems(
  days: AttendanceDayItem[],
  period: ReportPeriod,
  range: DateRange,
): AttendancePeriodItem[] {
  const groups = groupItems(days, (day) => day.userId + getPeriodRange(period, day.date).startDate);
  return groups.map((group) => {
    const { userId, userName, userCode, date } = group[0];
    const { startDate, endDate } = getPeriodRange(period, date);
    return {
      ...computeTotals(group),
      kind: "period",
      userId,
      userName,
      userCode,
      startDate: startDate > range.startDate ? startDate : range.startDate,
      endDate: endDate < range.endDate ? endDate : range.endDate,
    };
  });
}

export const attendanceReportRouter = createRouter();

attendanceReportRouter.get("/", (context) => {
  const { state } = context.var;
  const { date = getCurrentDate(state), startDate, endDate } = context.req.query();
  const period = (context.req.query("period") ?? "daily") as ReportPeriod;
  const range = startDate && endDate ? { startDate, endDate } : getPeriodRange(period, date);
  const dates = listDates(range.startDate, range.endDate);
  const days = sortItems(listRequestedUsers(context), (user) => user.name)
    .flatMap((user) => dates.map((itemDate) => buildDayItem(state, user, itemDate)))
    .filter((day) => day.clockInAt !== null || day.absent);
  const items: AttendanceReport["items"] =
    period === "daily" ? days : buildPeriodItems(days, period, range);
  return context.json({
    ...paginateItems(context, items),
    ...range,
    period,
    totals: computeTotals(days),
    series: dates.map((seriesDate) => ({
      ...computeTotals(days.filter((day) => day.date === seriesDate)),
      date: seriesDate,
    })),
  } satisfies AttendanceReport);
});
