import { ADMIN, STORE, SUPERVISOR, SURVEY, TODAY, WORKER, ZONE } from "@test/factories";

import {
  COMPLETED_VISIT,
  CURRENT_STORE,
  FORM,
  OPEN_VISIT,
  PENDING_STORE,
  PRODUCT,
  SCHEDULE,
} from "./serverData";

/** `route` is a file of app/. `expectedText` shows, in both languages, once the screen has loaded. */
type ScreenCase = [route: string, expectedText: RegExp, params?: Record<string, string>];

const ANONYMOUS_CASES: ScreenCase[] = [
  ["sign-in", /Forgot your password|Olvidaste tu contraseña/],
  ["forgot-password", /code|código/],
  ["set-password", /code|código/, { email: WORKER.email }],
  ["privacy", /location|ubicación/],
  ["+not-found", /Forgot your password|Olvidaste tu contraseña/],
];

const WORKER_CASES: ScreenCase[] = [
  ["index", /Súper Reforma/],
  ["(tabs)/home", /Súper Reforma/],
  ["(tabs)/route", /Abarrotes Lupita/],
  ["(tabs)/stores", /Abarrotes Lupita/],
  ["(tabs)/settings", /Ana Torres/],
  ["attendance", /Centro/],
  ["change-password", /Current password|Contraseña actual/],
  ["location-disclosure", /location|ubicación/],
  ["my-hours", /9:20/],
  ["store/[storeId]/index", /Av. Hidalgo 12/, { storeId: STORE.id }],
  ["store/[storeId]/visit", /Shelf check/, { storeId: CURRENT_STORE.id }],
  ["store/[storeId]/visit", /Abarrotes Lupita/, { storeId: PENDING_STORE.id }],
  ["unsent-records", /sent|envi/],
  ["visit/[visitId]/form/[formId]", /Facings/, { visitId: OPEN_VISIT.id, formId: FORM.id }],
  [
    "visit/[visitId]/survey/[surveyId]",
    /Is it on display/,
    { visitId: OPEN_VISIT.id, surveyId: SURVEY.id },
  ],
];

const SUPERVISOR_CASES: ScreenCase[] = [
  ["(tabs)/team", /Ana Torres/],
  ["(tabs)/alerts", /Ana Torres/],
  ["(tabs)/reports", /Ana Torres/],
  ["(tabs)/settings", /Sofía Ramos/],
  ["person/[userId]/index", /Mercado Alameda/, { userId: WORKER.id }],
  ["person/[userId]/correction", /9:20/, { userId: WORKER.id, date: TODAY }],
  ["visit/[visitId]/index", /The cooler light/, { visitId: COMPLETED_VISIT.id }],
  [
    "report/answers",
    /The cooler light/,
    { title: "Notes", formId: FORM.id, fieldKey: "notes", fieldVersion: "1", valueType: "text" },
  ],
  ["report/coverage", /Mercado/, { grouping: "chain" }],
  ["report/export", /Excel/, { report: "attendance" }],
  ["report/hours", /9:20/, { title: WORKER.name, userId: WORKER.id, period: "weekly" }],
  ["report/visits", /33%/, { title: WORKER.name, userId: WORKER.id }],
];

const ADMIN_CASES: ScreenCase[] = [
  ["(tabs)/manage", /Route schedules|Rutas programadas/],
  ["admin/organisation", /M[eé]xico/],
  ["admin/import", /CSV/],
  ["admin/forms/index", /Shelf check/],
  ["admin/forms/[id]", /Facings/, { id: FORM.id }],
  ["admin/products/index", /Cola 600 ml/],
  ["admin/products/[id]", /SKU/, { id: PRODUCT.id }],
  ["admin/schedules/index", /Ana Torres/],
  ["admin/schedules/[id]", /Abarrotes Lupita/, { id: SCHEDULE.id }],
  ["admin/stores/index", /Mercado Alameda/],
  ["admin/stores/[id]", /Centro/, { id: STORE.id }],
  ["admin/surveys/index", /Spring promotion/],
  ["admin/surveys/[id]", /Is it on display/, { id: SURVEY.id }],
  ["admin/users/index", /Ana Torres/],
  ["admin/users/[id]", /Sofía Ramos/, { id: WORKER.id }],
  ["admin/zones/index", /Centro/],
  ["admin/zones/[id]", /Save|Guardar/, { id: ZONE.id }],
];

export const SCREEN_CASES = [
  { user: undefined, cases: ANONYMOUS_CASES },
  { user: WORKER, cases: WORKER_CASES },
  { user: SUPERVISOR, cases: SUPERVISOR_CASES },
  { user: ADMIN, cases: ADMIN_CASES },
].flatMap(({ user, cases }) =>
  cases.map(([route, expectedText, params = {}]) => ({ user, route, expectedText, params })),
);
