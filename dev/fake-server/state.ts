import type {
  AttendanceCorrection,
  AttendanceEvent,
  Breach,
  Capture,
  DeviceInput,
  Form,
  LocationPing,
  Media,
  Organisation,
  Product,
  RouteSkip,
  Schedule,
  Store,
  Survey,
  SurveyResponse,
  TrackingMode,
  User,
  Visit,
  Zone,
} from "@/api/generated";
import { type CalendarDate, getLocalDate } from "@/lib/dates";

export interface StoredMedia extends Media {
  userId: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface IssuedToken {
  type: "access" | "refresh";
  sessionId: string;
  userId: string;
  expiresAtMs: number;
}

export interface LiveStream {
  caller: User;
  sendText: (text: string) => void;
  close: () => void;
}

/** Rows are stored in the shape that the API returns. */
interface Tables {
  users: User[];
  zones: Zone[];
  stores: Store[];
  products: Product[];
  forms: Form[];
  surveys: Survey[];
  /** The versions that an edit has replaced. */
  previousForms: Form[];
  previousSurveys: Survey[];
  schedules: Schedule[];
  skips: RouteSkip[];
  attendanceEvents: AttendanceEvent[];
  corrections: AttendanceCorrection[];
  visits: Visit[];
  captures: Capture[];
  responses: SurveyResponse[];
  media: StoredMedia[];
  pings: LocationPing[];
  breaches: Breach[];
  devices: (DeviceInput & { userId: string })[];
}

export interface FakeServerData extends Partial<Tables> {
  organisation: Organisation;
  /** The initial password of every user in `users`. */
  password: string;
}

export interface State extends Tables {
  organisation: Organisation;
  /** How far the server's clock is ahead of `Date.now()`. */
  clockOffsetMs: number;
  passwordByUserId: Map<string, string>;
  trackingModeByUserId: Map<string, TrackingMode>;
  /** The request that created each record, to distinguish a replay from a conflict. */
  payloadByRecordId: Map<string, unknown>;
  tokens: Map<string, IssuedToken>;
  streams: Set<LiveStream>;
}

export function createState({ password, ...data }: FakeServerData): State {
  return {
    users: [],
    zones: [],
    stores: [],
    products: [],
    forms: [],
    surveys: [],
    previousForms: [],
    previousSurveys: [],
    schedules: [],
    skips: [],
    attendanceEvents: [],
    corrections: [],
    visits: [],
    captures: [],
    responses: [],
    media: [],
    pings: [],
    breaches: [],
    devices: [],
    ...structuredClone(data),
    clockOffsetMs: 0,
    passwordByUserId: new Map(data.users?.map((user) => [user.id, password])),
    trackingModeByUserId: new Map(),
    payloadByRecordId: new Map(),
    tokens: new Map(),
    streams: new Set(),
  };
}

export function getCurrentTimeMs(state: State): number {
  return Date.now() + state.clockOffsetMs;
}

export function getCurrentDate(state: State): CalendarDate {
  return getLocalDate(getCurrentTimeMs(state), state.organisation.timezone);
}
