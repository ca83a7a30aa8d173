import { randomUUID } from "node:crypto";

import type {
  AttendanceEvent,
  Breach,
  Capture,
  LivePingEvent,
  LocationPing,
  RouteStop,
  SurveyResponse,
  TeamMember,
  TeamMemberPosition,
  Visit,
} from "@/api/generated";
import type { LocationFix } from "@/device/location";
import type { Shift } from "@/features/attendance/duty";
import { IMAGE_SIZE } from "@dev/fake-server/routes/media";
import type { StoredMedia } from "@dev/fake-server/state";

import { FORM, IN, STORE, SURVEY, WORKER, ZONE } from "./catalogues";
import { buildTimestamp, NOW, TODAY } from "./time";

const ACCURATE_POSITION = { ...IN, accuracyM: 10 };

function buildRecord() {
  return { id: randomUUID(), userId: WORKER.id, serverAt: NOW };
}

/** By default, an accurate fix at `IN`, taken at the fake clock's current time. */
export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...ACCURATE_POSITION, timestampMs: Date.now(), mocked: false, ...overrides };
}

export function buildAttendanceEvent(overrides: Partial<AttendanceEvent> = {}): AttendanceEvent {
  return {
    ...buildRecord(),
    ...ACCURATE_POSITION,
    type: "clock_in",
    date: TODAY,
    at: NOW,
    inZone: true,
    late: false,
    clockSkewed: false,
    syncedLate: false,
    locationMocked: false,
    selfieUrl: null,
    ...overrides,
  };
}

export function buildRouteStop(overrides: Partial<RouteStop> = {}): RouteStop {
  return {
    date: TODAY,
    userId: WORKER.id,
    storeId: STORE.id,
    storeName: STORE.name,
    storeAddress: STORE.address,
    ...IN,
    seq: 1,
    status: "pending",
    skipReason: null,
    visitId: null,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    ...buildRecord(),
    userName: WORKER.name,
    storeId: STORE.id,
    storeName: STORE.name,
    storeChain: STORE.chain,
    date: TODAY,
    planned: true,
    status: "in_progress",
    checkInAt: NOW,
    checkInLat: IN.lat,
    checkInLng: IN.lng,
    checkInAccuracyM: 10,
    distanceM: 0,
    far: false,
    farReason: null,
    locationMocked: false,
    clockSkewed: false,
    syncedLate: false,
    requiredFormIds: [],
    checkOutAt: null,
    cancelledAt: null,
    cancelReason: null,
    captureCount: 0,
    responseCount: 0,
    photoCount: 0,
    ...overrides,
  };
}

function buildSubmission() {
  return { ...buildRecord(), visitId: randomUUID(), createdAt: NOW, current: true, photoUrls: [] };
}

export function buildCapture(overrides: Partial<Capture> = {}): Capture {
  const values = { price: 12.5 };
  return { ...buildSubmission(), formId: FORM.id, formVersion: 1, values, ...overrides };
}

export function buildSurveyResponse(overrides: Partial<SurveyResponse> = {}): SurveyResponse {
  const answers = { displayed: true };
  return { ...buildSubmission(), surveyId: SURVEY.id, surveyVersion: 1, answers, ...overrides };
}

export function buildMedia(overrides: Partial<StoredMedia> = {}): StoredMedia {
  const { id = randomUUID() } = overrides;
  const content = new TextEncoder().encode(`image ${id}`);
  return { id, url: `/media/${id}`, userId: WORKER.id, content, ...IMAGE_SIZE, ...overrides };
}

export function buildPing(overrides: Partial<LocationPing> = {}): LocationPing {
  return {
    ...ACCURATE_POSITION,
    userId: WORKER.id,
    at: NOW,
    inZone: true,
    inconclusive: false,
    locationMocked: false,
    ...overrides,
  };
}

export function buildBreach(overrides: Partial<Breach> = {}): Breach {
  return {
    id: randomUUID(),
    userId: WORKER.id,
    userName: WORKER.name,
    zoneId: ZONE.id,
    zoneName: ZONE.name,
    date: TODAY,
    state: "open",
    startAt: NOW,
    endAt: null,
    durationSeconds: 0,
    autoClosed: false,
    ...overrides,
  };
}

export function buildTeamMember(overrides: Partial<TeamMember> = {}): TeamMember {
  return {
    ...buildPing(),
    name: WORKER.name,
    zoneId: ZONE.id,
    trackingMode: "background",
    dutyState: "on_duty",
    clockInAt: NOW,
    clockOutAt: null,
    breachStartAt: null,
    visitedCount: 0,
    totalCount: 0,
    ...overrides,
  };
}

export function buildPingEvent(overrides: Partial<TeamMemberPosition> = {}): LivePingEvent {
  const member: TeamMemberPosition = { ...buildPing(), trackingMode: "background", ...overrides };
  return { type: "ping", userId: member.userId, date: TODAY, member };
}

/** Without `clockOutTime`, the shift closes automatically at 23:59. */
export function buildShift(clockInTime: string, clockOutTime?: string): Shift {
  return {
    date: TODAY,
    startMs: Date.parse(buildTimestamp(clockInTime)),
    endMs: Date.parse(buildTimestamp(clockOutTime ?? "23:59")),
    clockedOut: clockOutTime !== undefined,
  };
}
