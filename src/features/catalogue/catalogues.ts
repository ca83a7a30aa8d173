import type {
  Api,
  Form,
  ListStoresData,
  ListUsersData,
  Product,
  Schedule,
  Store,
  Survey,
  User,
  Zone,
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

export type CatalogueName = keyof CatalogueItems;

/** The server ignores a parameter that the listed catalogue does not have. */
export type CatalogueQuery = NonNullable<ListUsersData["query"] & ListStoresData["query"]>;

interface ItemRequest {
  path: { id: string };
}

interface CatalogueEndpoints<Item> {
  listItems(api: Api, query: CatalogueQuery): Promise<{ data: Page<Item> }>;
  getItem(api: Api, request: ItemRequest): Promise<{ data: Item }>;
  removeItem(api: Api, request: ItemRequest): Promise<unknown>;
  /** Absent where `removeItem` deletes the item instead of deactivating it. */
  reactivateItem?(api: Api, request: ItemRequest): Promise<unknown>;
}

const ACTIVE = { active: true };

export const CATALOGUE_ENDPOINTS: {
  [Name in CatalogueName]: CatalogueEndpoints<CatalogueItems[Name]>;
} = {
  users: {
    listItems: (api, query) => api.listUsers({ query }),
    getItem: (api, request) => api.getUser(request),
    removeItem: (api, request) => api.deactivateUser(request),
    reactivateItem: (api, request) => api.updateUser({ ...request, body: ACTIVE }),
  },
  zones: {
    listItems: (api, query) => api.listZones({ query }),
    getItem: (api, request) => api.getZone(request),
    removeItem: (api, request) => api.deactivateZone(request),
    reactivateItem: (api, request) => api.updateZone({ ...request, body: ACTIVE }),
  },
  stores: {
    listItems: (api, query) => api.listStores({ query }),
    getItem: (api, request) => api.getStore(request),
    removeItem: (api, request) => api.deactivateStore(request),
    reactivateItem: (api, request) => api.updateStore({ ...request, body: ACTIVE }),
  },
  schedules: {
    listItems: (api, query) => api.listSchedules({ query }),
    getItem: (api, request) => api.getSchedule(request),
    removeItem: (api, request) => api.deleteSchedule(request),
  },
  products: {
    listItems: (api, query) => api.listProducts({ query }),
    getItem: (api, request) => api.getProduct(request),
    removeItem: (api, request) => api.deactivateProduct(request),
    reactivateItem: (api, request) => api.updateProduct({ ...request, body: ACTIVE }),
  },
  forms: {
    listItems: (api, query) => api.listForms({ query }),
    getItem: (api, request) => api.getForm(request),
    removeItem: (api, request) => api.deactivateForm(request),
    reactivateItem: (api, request) => api.updateForm({ ...request, body: ACTIVE }),
  },
  surveys: {
    listItems: (api, query) => api.listSurveys({ query }),
    getItem: (api, request) => api.getSurvey(request),
    removeItem: (api, request) => api.deactivateSurvey(request),
    reactivateItem: (api, request) => api.updateSurvey({ ...request, body: ACTIVE }),
  },
};

export function supportsDeactivation(catalogue: CatalogueName): boolean {
  return "reactivateItem" in CATALOGUE_ENDPOINTS[catalogue];
}
