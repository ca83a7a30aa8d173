import type {
  Capture,
  Store,
  SurveyResponse,
  User,
  Visit,
  VisitDetail,
  VisitInput,
} from "@/api/generated";
import { getLocalDate, toTimestamp } from "@/lib/dates";
import { computeDistanceM } from "@/lib/geometry";

import type { ApiContext } from "./context";
import { ApiError } from "./errors";
import type { UploadTiming } from "./records";
import { getFormVersion, getSurveyVersion } from "./routes/forms";
import { getRow, getVisibleRecord } from "./scoping";
import { getCurrentTimeMs, type State } from "./state";
import { listRouteStops } from "./workDays";

const MIN_FAR_REASON_LENGTH = 5;

export type Submission = Capture | SurveyResponse;

function requireFarReason(input: VisitInput, { version, radiusM }: Store, distanceM: number): void {
  const heldOlderStore = (input.storeVersion ?? version) < version;
  if (heldOlderStore || (input.farReason ?? "").trim().length >= MIN_FAR_REASON_LENGTH) return;
  const message = `farReason: required, because distanceM ${distanceM} exceeds radiusM ${radiusM}`;
  throw new ApiError(422, "far_reason_required", message, { distanceM, radiusM });
}

export function buildVisit(
  state: State,
  user: User,
  input: VisitInput,
  timing: UploadTiming,
): Visit {
  const { id, storeId, checkInAt, checkInLat, checkInLng } = input;
  const store = getRow(state.stores, storeId, "storeId");
  const distanceM = Number(
    computeDistanceM({ lat: checkInLat, lng: checkInLng }, store).toFixed(2),
  );
  const far = distanceM > store.radiusM;
  if (far) requireFarReason(input, store, distanceM);
  const date = getLocalDate(checkInAt, state.organisation.timezone);
  const requiredForms = state.forms.filter((form) => form.active && form.required);
  return {
    id,
    userId: user.id,
    userName: user.name,
    storeId,
    storeName: store.name,
    storeChain: store.chain,
    date,
    planned: listRouteStops(state, user, date).some((stop) => stop.storeId === storeId),
    status: "in_progress",
    checkInAt: toTimestamp(checkInAt),
    checkInLat,
    checkInLng,
    checkInAccuracyM: input.checkInAccuracyM ?? null,
    distanceM,
    far,
    farReason: input.farReason?.trim() || null,
    locationMocked: input.locationMocked ?? null,
    ...timing,
    requiredFormIds: input.requiredFormIds ?? requiredForms.map((form) => form.id),
    checkOutAt: null,
    cancelledAt: null,
    cancelReason: null,
    serverAt: toTimestamp(getCurrentTimeMs(state)),
    captureCount: 0,
    responseCount: 0,
    photoCount: 0,
  };
}

export function getOwnVisit(context: ApiContext, id: string, parameter?: string): Visit {
  const visit = getVisibleRecord(context, context.var.state.visits, id, parameter);
  if (visit.userId !== context.var.caller.id) {
    throw new ApiError(403, "forbidden", `Visit ${id} belongs to another user`);
  }
  return visit;
}

export function requireOpenVisit({ id, status }: Visit): void {
  if (status !== "in_progress") {
    throw new ApiError(409, "visit_closed", `Visit ${id} has status ${status}`, { status });
  }
}

export function listCurrentSubmissions<Row extends Submission>(rows: Row[], visit: Visit): Row[] {
  return rows.filter((row) => row.visitId === visit.id && row.current);
}

export function requireCapturedForms(state: State, visit: Visit): void {
  const capturedIds = listCurrentSubmissions(state.captures, visit).map((row) => row.formId);
  const formIds = visit.requiredFormIds.filter((formId) => !capturedIds.includes(formId));
  if (formIds.length === 0) return;
  const formNames = formIds.map((formId) => getRow(state.forms, formId).name);
  const message = `Visit ${visit.id} has no capture of the required forms ${formNames}`;
  throw new ApiError(422, "required_form_missing", message, { formIds, formNames });
}

export function getVisitDetail(state: State, visit: Visit): VisitDetail {
  const store = getRow(state.stores, visit.storeId, "storeId");
  return {
    ...visit,
    storeAddress: store.address,
    storeLat: store.lat,
    storeLng: store.lng,
    storeRadiusM: store.radiusM,
    captures: listCurrentSubmissions(state.captures, visit).map((capture) => {
      const form = getFormVersion(state, capture.formId, capture.formVersion);
      return { ...capture, formName: form.name, fields: form.fields };
    }),
    responses: listCurrentSubmissions(state.responses, visit).map((response) => {
      const survey = getSurveyVersion(state, response.surveyId, response.surveyVersion);
      return { ...response, surveyTitle: survey.title, questions: survey.questions };
    }),
  };
}
