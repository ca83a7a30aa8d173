import { randomInt, randomUUID } from "node:crypto";

import type { AttendanceType, RouteStop, User, Visit } from "@/api/generated";
import {
  addCalendarDays,
  type CalendarDate,
  getEpochMsAt,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from "@/lib/dates";
import type { Position } from "@/lib/geometry";

import { buildAttendanceEvent } from "../attendance";
import { getCurrentDate, type State } from "../state";
import { buildVisit } from "../visits";
import { listDates, listRouteStops } from "../workDays";
import { drawAnswers, drawBoolean } from "./random";

const HISTORY_DAY_COUNT = 35;
const STOP_INTERVAL_MS = 50 * MINUTE_MS;
const PROMPT_UPLOAD = { clockSkewed: false, syncedLate: false };
const PROBABILITIES = { presence: 0.96, visit: 0.88, clockOut: 0.95, surveyResponse: 0.3 };

function addAttendanceEvent(
  state: State,
  user: User,
  type: AttendanceType,
  timeMs: number,
  { lat, lng }: Position,
): void {
  const input = { id: randomUUID(), type, at: toTimestamp(timeMs), lat, lng, accuracyM: 10 };
  const event = buildAttendanceEvent(state, user, input, PROMPT_UPLOAD);
  state.attendanceEvents.push({ ...event, serverAt: event.at });
}

function addSubmissions(state: State, visit: Visit): void {
  const { id: visitId, userId, checkInAt: createdAt, date } = visit;
  const submission = {
    visitId,
    userId,
    createdAt,
    serverAt: createdAt,
    current: true,
    photoUrls: [],
  };
  for (const { id: formId, version: formVersion, fields } of state.forms) {
    if (!visit.requiredFormIds.includes(formId)) continue;
    const values = drawAnswers(fields);
    state.captures.push({ ...submission, id: randomUUID(), formId, formVersion, values });
    visit.captureCount += 1;
  }
  for (const { id: surveyId, version: surveyVersion, ...survey } of state.surveys) {
    const offered = !survey.storeIds && survey.activeFrom <= date && date <= survey.activeTo;
    if (!offered || !drawBoolean(PROBABILITIES.surveyResponse)) continue;
    const answers = drawAnswers(survey.questions);
    state.responses.push({ ...submission, id: randomUUID(), surveyId, surveyVersion, answers });
    visit.responseCount += 1;
  }
}

function addCompletedVisit(
  state: State,
  user: User,
  { storeId, lat, lng }: RouteStop,
  checkInMs: number,
): void {
  const checkInAt = toTimestamp(checkInMs);
  const input = { id: randomUUID(), storeId, checkInAt, checkInLat: lat, checkInLng: lng };
  const visit: Visit = {
    ...buildVisit(state, user, input, PROMPT_UPLOAD),
    status: "completed",
    serverAt: checkInAt,
    checkOutAt: toTimestamp(checkInMs + randomInt(15, 35) * MINUTE_MS),
  };
  state.visits.push(visit);
  addSubmissions(state, visit);
}

/** Adds the records of a day that starts at `startMs`, as far as they are in the past. */
function addWorkDay(state: State, user: User, date: CalendarDate, startMs: number): void {
  const stops = listRouteStops(state, user, date);
  if (!stops[0]) return;
  addAttendanceEvent(state, user, "clock_in", startMs, stops[0]);
  for (const [index, stop] of stops.entries()) {
    const checkInMs = startMs + MINUTE_MS + index * STOP_INTERVAL_MS;
    if (checkInMs + STOP_INTERVAL_MS < Date.now() && drawBoolean(PROBABILITIES.visit)) {
      addCompletedVisit(state, user, stop, checkInMs);
    }
  }
  const endMs = startMs + 8 * HOUR_MS + randomInt(60) * MINUTE_MS;
  if (endMs < Date.now() && drawBoolean(PROBABILITIES.clockOut)) {
    addAttendanceEvent(state, user, "clock_out", endMs, stops[0]);
  }
}

/** Adds random past days, and puts every scheduled worker on duty except those in `loginEmails`. */
export function addHistory(state: State, loginEmails: string[]): void {
  const { timezone, workdayStart } = state.organisation;
  const today = getCurrentDate(state);
  const startDate = addCalendarDays(today, -HISTORY_DAY_COUNT);
  // Otherwise every earlier date would be reported as an absence.
  for (const schedule of state.schedules) schedule.validFrom = startDate;

  for (const user of state.users.filter(({ active }) => active)) {
    for (const date of listDates(startDate, addCalendarDays(today, -1))) {
      const startMs = getEpochMsAt(date, workdayStart, timezone) + randomInt(-20, 15) * MINUTE_MS;
      if (drawBoolean(PROBABILITIES.presence)) addWorkDay(state, user, date, startMs);
    }
    if (loginEmails.includes(user.email)) continue;
    const startMs = Date.now() - randomInt(120, 240) * MINUTE_MS;
    addWorkDay(state, user, today, Math.max(startMs, getEpochMsAt(today, "00:00", timezone)));
  }
}
