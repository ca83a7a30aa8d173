import type {
  Api,
  Form,
  FormInput,
  ListStoresData,
  ListUsersData,
  Product,
  ProductInput,
  Schedule,
  ScheduleInput,
  Store,
  StoreInput,
  Survey,
  SurveyInput,
  User,
  UserInput,
  Zone,
  ZoneInput,
} from "@/api/generated";
import type { Page } from "@/api/pagination";

/** What an admin sets up. Each key is also the path of its list under `/admin`. */
export interface CatalogueItems {
  users: User;
  zones: Zone;
  stores: Store;
  schedules: Schedule;
  products: Product;
  forms: Form;
  surveys: Survey;
}

export interface CatalogueInputs {
  users: UserInput;
  zones: ZoneInput;
  stores: StoreInput;
  schedules: ScheduleInput;
  products: ProductInput;
  forms: FormInput;
  surveys: SurveyInput;
}

export type CatalogueName = keyof CatalogueItems;
export type DeactivatableName = Exclude<CatalogueName, "schedules">;

/** The server ignores a parameter that the listed catalogue does not have. */
export type CatalogueQuery = NonNullable<ListUsersData["query"] & ListStoresData["query"]>;

interface ItemRequest {
  path: { id: string };
}

interface CatalogueEndpoints<Item, Input> {
  listItems(api: Api, query: CatalogueQuery): Promise<{ data: Page<Item> }>;
  getItem(api: Api, request: ItemRequest): Promise<{ data: Item }>;
  createItem(api: Api, body: Input): Promise<{ data: Item }>;
  updateItem(api: Api, request: ItemRequest & { body: Partial<Input> }): Promise<{ data: Item }>;
  removeItem(api: Api, request: ItemRequest): Promise<unknown>;
}

export const CATALOGUE_ENDPOINTS: {
  [Name in CatalogueName]: CatalogueEndpoints<CatalogueItems[Name], CatalogueInputs[Name]>;
} = {
  users: {
    listItems: (api, query) => api.listUsers({ query }),
    getItem: (api, request) => api.getUser(request),
    createItem: (api, body) => api.createUser({ body }),
    updateItem: (api, request) => api.updateUser(request),
    removeItem: (api, request) => api.deactivateUser(request),
  },
  zones: {
    listItems: (api, query) => api.listZones({ query }),
    getItem: (api, request) => api.getZone(request),
    createItem: (api, body) => api.createZone({ body }),
    updateItem: (api, request) => api.updateZone(request),
    removeItem: (api, request) => api.deactivateZone(request),
  },
  stores: {
    listItems: (api, query) => api.listStores({ query }),
    getItem: (api, request) => api.getStore(request),
    createItem: (api, body) => api.createStore({ body }),
    updateItem: (api, request) => api.updateStore(request),
    removeItem: (api, request) => api.deactivateStore(request),
  },
  schedules: {
    listItems: (api, query) => api.listSchedules({ query }),
    getItem: (api, request) => api.getSchedule(request),
    createItem: (api, body) => api.createSchedule({ body }),
    updateItem: (api, request) => api.updateSchedule(request),
    removeItem: (api, request) => api.deleteSchedule(request),
  },
  products: {
    listItems: (api, query) => api.listProducts({ query }),
    getItem: (api, request) => api.getProduct(request),
    createItem: (api, body) => api.createProduct({ body }),
    updateItem: (api, request) => api.updateProduct(request),
    removeItem: (api, request) => api.deactivateProduct(request),
  },
  forms: {
    listItems: (api, query) => api.listForms({ query }),
    getItem: (api, request) => api.getForm(request),
    createItem: (api, body) => api.createForm({ body }),
    updateItem: (api, request) => api.updateForm(request),
    removeItem: (api, request) => api.deactivateForm(request),
  },
  surveys: {
    listItems: (api, query) => api.listSurveys({ query }),
    getItem: (api, request) => api.getSurvey(request),
    createItem: (api, body) => api.createSurvey({ body }),
    updateItem: (api, request) => api.updateSurvey(request),
    removeItem: (api, request) => api.deactivateSurvey(request),
  },
};

/** False where `removeItem` deletes the item. */
export function supportsDeactivation(catalogue: CatalogueName): boolean {
  return catalogue !== "schedules";
}
