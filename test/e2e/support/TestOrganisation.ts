import axios from "axios";

import { buildAuthorizationHeaders, createApi } from "@/api/client";
import type {
  Api,
  FormInput,
  ProductInput,
  ScheduleInput,
  Store,
  StoreInput,
  SurveyInput,
  User,
  UserInput,
  ZoneInput,
} from "@/api/generated";
import { addCalendarDays, toTimestamp } from "@/lib/dates";
import { foldText } from "@/lib/text";

import { INSIDE_ZONE, PASSWORD, TODAY, ZONE_POLYGON } from "./defaults";
import type { TestClock } from "./TestClock";

const fetchAdapter = axios.getAdapter("fetch");

/** Signs a user in over HTTP. The client's `X-Device-Time` follows `clock`. */
export async function createUserApi(baseUrl: string, clock: TestClock, email: string) {
  const body = { email, password: PASSWORD };
  const { data: session } = await createApi(baseUrl, fetchAdapter).signIn({ body });
  return createApi(baseUrl, (config) => {
    config.headers.set(buildAuthorizationHeaders(session.accessToken));
    config.headers.set("X-Device-Time", toTimestamp(clock.getEpochMs()));
    return fetchAdapter(config);
  });
}

/** Builds an organisation's rows through its admin's API client. */
export class TestOrganisation {
  private productCount = 0;

  constructor(
    readonly api: Api,
    readonly admin: User,
  ) {}

  async createZone(overrides: Partial<ZoneInput> = {}) {
    const body = { name: "Centro", polygon: ZONE_POLYGON, ...overrides };
    return (await this.api.createZone({ body })).data;
  }

  /** The default e-mail follows the first name: Diego Mora gets diego@example.com. */
  async createUser(fields: Partial<UserInput> & Pick<UserInput, "name">) {
    const email = `${foldText(fields.name).split(" ")[0]}@example.com`;
    return (await this.api.createUser({ body: { email, password: PASSWORD, ...fields } })).data;
  }

  createWorker(overrides: Partial<UserInput> = {}) {
    return this.createUser({ name: "Lucía Ríos", role: "worker", ...overrides });
  }

  createSupervisor(overrides: Partial<UserInput> = {}) {
    return this.createUser({ name: "Carlos Peña", role: "supervisor", ...overrides });
  }

  /** Creates the default zone and supervisor, and a worker who is assigned to both. */
  async createTeam() {
    const zone = await this.createZone();
    const supervisor = await this.createSupervisor();
    const worker = await this.createWorker({ zoneId: zone.id, supervisorId: supervisor.id });
    return { zone, supervisor, worker };
  }

  async createStore(overrides: Partial<StoreInput> = {}) {
    const body = {
      name: "Mercadia Centro",
      chain: "Mercadia",
      address: "Av. Juárez 20",
      city: "Ciudad de México",
      ...INSIDE_ZONE,
      ...overrides,
    };
    return (await this.api.createStore({ body })).data;
  }

  async createProduct(overrides: Partial<ProductInput> = {}) {
    this.productCount += 1;
    const body = { name: "Mineral water 1 L", sku: `SKU-${this.productCount}`, ...overrides };
    return (await this.api.createProduct({ body })).data;
  }

  async createForm(overrides: Partial<FormInput> = {}) {
    const body: FormInput = {
      name: "Shelf check",
      required: false,
      fields: [{ key: "facings", label: "Facings", type: "number", requiredField: true }],
      ...overrides,
    };
    return (await this.api.createForm({ body })).data;
  }

  async createSurvey(overrides: Partial<SurveyInput> = {}) {
    const body: SurveyInput = {
      title: "Manager survey",
      questions: [{ key: "satisfied", label: "Is the manager satisfied?", type: "yes_no" }],
      activeFrom: TODAY,
      activeTo: addCalendarDays(TODAY, 30),
      ...overrides,
    };
    return (await this.api.createSurvey({ body })).data;
  }

  /** By default the schedule covers Mondays, starting today. */
  async createSchedule(user: User, stores: Store[], overrides: Partial<ScheduleInput> = {}) {
    const storeIds = stores.map((store) => store.id);
    const body = { userId: user.id, storeIds, weekdays: [1], validFrom: TODAY, ...overrides };
    return (await this.api.createSchedule({ body })).data;
  }
}
