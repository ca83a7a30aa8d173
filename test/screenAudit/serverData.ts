import type { FakeServerData } from "@dev/fake-server/state";
import {
  buildAttendanceEvent,
  buildBreach,
  buildCapture,
  buildField,
  buildForm,
  buildMedia,
  buildPing,
  buildProduct,
  buildSchedule,
  buildStore,
  buildSurveyResponse,
  buildTimestamp,
  buildVisit,
  OUT,
  STORE,
  SURVEY,
} from "@test/factories";

export const AUDIT_TIME = buildTimestamp("12:00");

const PHOTO = buildMedia();
export const PRODUCT = buildProduct({ sku: "00412" });
export const CURRENT_STORE = buildStore({ name: "Súper Reforma", code: "SR-14" });
export const PENDING_STORE = buildStore({ name: "Abarrotes Lupita", chain: "", lat: 19.448 });
export const SCHEDULE = buildSchedule({ storeIds: [STORE.id, CURRENT_STORE.id, PENDING_STORE.id] });

const OPTIONS = ["End cap", "Cooler"];

/** Has one field of each type. */
export const FORM = buildForm({
  required: true,
  fields: [
    buildField({ min: 1, max: 100, requiredField: true }),
    buildField({ key: "notes", label: "Notes", type: "text" }),
    buildField({ key: "tagged", label: "Price tags", type: "yes_no" }),
    buildField({ key: "main", label: "Main display", type: "single_choice", options: OPTIONS }),
    buildField({
      key: "extra",
      label: "Extra displays",
      type: "multiple_choice",
      options: OPTIONS,
    }),
    buildField({
      key: "facings",
      label: "Facings",
      type: "product_list",
      productIds: [PRODUCT.id],
    }),
    buildField({ key: "photos", label: "Shelf photos", type: "photo" }),
  ],
});

export const COMPLETED_VISIT = buildVisit({
  status: "completed",
  checkInAt: buildTimestamp("09:40"),
  checkOutAt: buildTimestamp("10:15"),
  captureCount: 1,
  responseCount: 1,
  photoCount: 1,
});

export const OPEN_VISIT = buildVisit({
  storeId: CURRENT_STORE.id,
  storeName: CURRENT_STORE.name,
  checkInAt: buildTimestamp("11:45"),
  requiredFormIds: [FORM.id],
});

const CAPTURE = buildCapture({
  visitId: COMPLETED_VISIT.id,
  formId: FORM.id,
  photoUrls: [PHOTO.url],
  values: {
    price: 18.5,
    notes: "The cooler light is broken.",
    tagged: true,
    main: "Cooler",
    extra: ["End cap"],
    facings: { [PRODUCT.id]: 6 },
    photos: [PHOTO.url],
  },
});

/** At `AUDIT_TIME`, the worker has clocked in late, left the zone once and is at the second stop. */
export const SERVER_DATA: Partial<FakeServerData> = {
  stores: [STORE, CURRENT_STORE, PENDING_STORE],
  products: [PRODUCT],
  forms: [FORM],
  surveys: [SURVEY],
  schedules: [SCHEDULE],
  attendanceEvents: [buildAttendanceEvent({ at: buildTimestamp("09:20"), late: true })],
  visits: [COMPLETED_VISIT, OPEN_VISIT],
  captures: [CAPTURE],
  responses: [buildSurveyResponse({ visitId: COMPLETED_VISIT.id })],
  media: [PHOTO],
  pings: [buildPing({ ...OUT, at: buildTimestamp("10:40") }), buildPing({ at: AUDIT_TIME })],
  breaches: [
    buildBreach({
      state: "closed",
      startAt: buildTimestamp("10:40"),
      endAt: buildTimestamp("11:00"),
      durationSeconds: 1200,
    }),
  ],
};
