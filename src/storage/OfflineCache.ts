import { createStore } from "zustand";

import type {
  AttendanceCorrection,
  AttendanceEvent,
  Capture,
  Form,
  Product,
  RouteSkip,
  RouteStop,
  Store,
  Survey,
  SurveyResponse,
  Visit,
  Zone,
} from "@/api/generated";
import type { FileStorage } from "@/device/storage";
import type { CalendarDate } from "@/lib/dates";
import { logError } from "@/lib/errorLog";

import { buildUserPath } from "./jsonValues";

interface CataloguePage {
  cursor: string | null;
  nextCursor: string | null;
  etag: string | null;
  /** The page's range in `Catalogue.items`. */
  startIndex: number;
  endIndex: number;
}

/** Includes deactivated items, because an open visit or a form may still reference them. */
export interface Catalogue<Item> {
  items: Item[];
  pages: CataloguePage[];
}

export interface CatalogueItems {
  zones: Zone;
  stores: Store;
  products: Product;
  forms: Form;
  surveys: Survey;
}

export type CatalogueName = keyof CatalogueItems;
export type Catalogues = { [Name in CatalogueName]: Catalogue<CatalogueItems[Name]> };

/** The worker's routes and recent records, as the server had them. */
export interface RecordSnapshot {
  downloadedAt: string;
  /** The first and the last date that `routeStops` covers. */
  routeStartDate: CalendarDate;
  routeEndDate: CalendarDate;
  routeStops: RouteStop[];
  attendanceEvents: AttendanceEvent[];
  corrections: AttendanceCorrection[];
  skips: RouteSkip[];
  visits: Visit[];
  previousVisits: Visit[];
  captures: Capture[];
  responses: SurveyResponse[];
}

type CachedData = Catalogues & { snapshot: RecordSnapshot };

const FILE_NAMES: (keyof CachedData)[] = [
  "zones",
  "stores",
  "products",
  "forms",
  "surveys",
  "snapshot",
];

/** One user's downloaded data. It is kept in files, since it can exceed any key-value limit. */
export class OfflineCache {
  readonly state = createStore<Partial<CachedData>>(() => ({}));
  readonly imageDirectoryPath: string;
  readonly exportDirectoryPath: string;
  private readonly directoryPath: string;
  private deleted = false;

  constructor(
    private readonly files: FileStorage,
    userId: string,
  ) {
    this.directoryPath = buildUserPath(userId, "cache");
    this.imageDirectoryPath = `${this.directoryPath}/images`;
    this.exportDirectoryPath = `${this.directoryPath}/exports`;
  }

  /** An unreadable file counts as absent, and the next download replaces it. */
  async loadFiles(): Promise<void> {
    await Promise.all(FILE_NAMES.map((name) => this.loadFile(name).catch(logError)));
  }

  async writeFile(
    name: keyof CachedData,
    data: Catalogue<unknown> | RecordSnapshot,
  ): Promise<void> {
    if (this.deleted) throw new Error(`Cannot write ${name}: the cache has been deleted`);
    await this.files.writeText(this.buildPath(name), JSON.stringify(data));
    this.state.setState({ [name]: data });
  }

  buildImagePath(mediaId: string): string {
    return `${this.imageDirectoryPath}/${mediaId}.jpg`;
  }

  deleteFiles(): Promise<void> {
    this.deleted = true;
    return this.files.deleteDirectory(this.directoryPath);
  }

  private async loadFile(name: keyof CachedData): Promise<void> {
    const text = await this.files.readText(this.buildPath(name));
    if (text !== null) this.state.setState({ [name]: JSON.parse(text) });
  }

  private buildPath(name: keyof CachedData): string {
    return `${this.directoryPath}/${name}.json`;
  }
}
