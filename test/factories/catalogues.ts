import { randomUUID } from "node:crypto";

import type {
  Form,
  FormField,
  Organisation,
  Product,
  Schedule,
  Store,
  Survey,
  User,
  Zone,
} from "@/api/generated";
import { addFieldDefaults } from "@dev/fake-server/routes/forms";

import { TIME_ZONE } from "./time";

/** The centre of `ZONE`, and the position of `STORE`. */
export const IN = { lat: 19.44, lng: -99.14 };
/** 1.1 km north of `ZONE`. */
export const OUT = { lat: 19.46, lng: -99.14 };
export const PASSWORD = "correct-horse-battery";

export const ORGANISATION: Organisation = {
  id: randomUUID(),
  name: "Distribuidora Sol",
  timezone: TIME_ZONE,
  workdayStart: "09:00",
  lateToleranceMin: 10,
  averageSpeedKmh: 20,
  pingRetentionDays: 365,
};

function buildCatalogueRow() {
  return { id: randomUUID(), orgId: ORGANISATION.id, active: true };
}

export function buildZone(overrides: Partial<Zone> = {}): Zone {
  const polygon = [
    { lat: 19.43, lng: -99.15 },
    { lat: 19.43, lng: -99.13 },
    { lat: 19.45, lng: -99.13 },
    { lat: 19.45, lng: -99.15 },
  ];
  return { ...buildCatalogueRow(), name: "Centro", polygon, ...overrides };
}

export const ZONE = buildZone();

const SUPERVISOR_ID = randomUUID();

/** By default, a worker in `ZONE` who reports to `SUPERVISOR`. */
export function buildUser(overrides: Partial<User> = {}): User {
  const row = buildCatalogueRow();
  return {
    ...row,
    name: "Luis Ortega",
    email: `${row.id}@example.com`,
    role: "worker",
    code: null,
    zoneId: ZONE.id,
    supervisorId: SUPERVISOR_ID,
    invitationPending: false,
    ...overrides,
  };
}

export const WORKER = buildUser({ name: "Ana Torres", email: "ana@example.com" });

export const SUPERVISOR = buildUser({
  id: SUPERVISOR_ID,
  name: "Sofía Ramos",
  email: "sofia@example.com",
  role: "supervisor",
  zoneId: null,
  supervisorId: null,
});

export const ADMIN = buildUser({
  name: "Marta Díaz",
  email: "marta@example.com",
  role: "admin",
  zoneId: null,
  supervisorId: null,
});

export function buildStore(overrides: Partial<Store> = {}): Store {
  return {
    ...buildCatalogueRow(),
    name: "Mercado Alameda",
    code: null,
    chain: "Mercado",
    address: "Av. Hidalgo 12",
    city: "Ciudad de México",
    ...IN,
    radiusM: 150,
    zoneId: ZONE.id,
    version: 1,
    ...overrides,
  };
}

export const STORE = buildStore();

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const row = buildCatalogueRow();
  return { ...row, name: "Cola 600 ml", sku: row.id.slice(0, 8), imageUrl: null, ...overrides };
}

export function buildField(overrides: Partial<FormField> = {}): FormField {
  return addFieldDefaults({ key: "price", label: "Price", type: "number", ...overrides });
}

export function buildForm(overrides: Partial<Form> = {}): Form {
  return {
    ...buildCatalogueRow(),
    name: "Shelf check",
    required: false,
    fields: [buildField()],
    version: 1,
    ...overrides,
  };
}

export const FORM = buildForm();

export function buildSurvey(overrides: Partial<Survey> = {}): Survey {
  return {
    ...buildCatalogueRow(),
    title: "Spring promotion",
    questions: [buildField({ key: "displayed", label: "Is it on display?", type: "yes_no" })],
    activeFrom: "2026-03-01",
    activeTo: "2026-03-31",
    storeIds: null,
    version: 1,
    ...overrides,
  };
}

export const SURVEY = buildSurvey();

/** By default, `WORKER` visits `STORE` from Monday to Friday. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: randomUUID(),
    userId: WORKER.id,
    userName: WORKER.name,
    weekdays: [1, 2, 3, 4, 5],
    storeIds: [STORE.id],
    validFrom: "2026-03-02",
    validTo: null,
    ...overrides,
  };
}
