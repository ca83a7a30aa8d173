import { createHash, randomUUID } from "node:crypto";

import { foldText, splitWords } from "@/lib/text";

import { requireRole } from "./authorization";
import { sortItems } from "./collections";
import type { ApiContext, Router } from "./context";
import { ApiError } from "./errors";
import { paginateItems } from "./pagination";
import { filterByQuery, getRow } from "./scoping";
import type { State } from "./state";

const MAX_FILTER_ID_COUNT = 100;

export interface CatalogueRow {
  id: string;
  orgId: string;
  active: boolean;
}

export interface VersionedRow extends CatalogueRow {
  version: number;
}

interface Catalogue<Row, Input> {
  getTable: (state: State) => Row[];
  /** By default everyone reads the whole table. */
  listVisibleRows?: (context: ApiContext) => Row[];
  /** Applies the query parameters that only this catalogue has. */
  filterRows?: (context: ApiContext, rows: Row[]) => Row[];
  /** The first text is also the sort key. */
  getSearchTexts: (row: Row) => (string | null)[];
  /** Validates `values` and adds their defaults. `storedRow` is absent for a new row. */
  buildRow: (values: Input & CatalogueRow, state: State, storedRow?: Row) => Row;
}

export function matchesSearch(texts: (string | null)[], search = ""): boolean {
  return splitWords(foldText(search)).every((word) => foldText(texts.join(" ")).includes(word));
}

/** Throws `duplicate_<fieldName>` if another row has the same non-null value. */
export function requireUniqueValue<Row extends CatalogueRow>(
  rows: Row[],
  row: Row,
  fieldName: keyof Row & ("email" | "code" | "sku"),
): void {
  const value = row[fieldName];
  if (value !== null && rows.some((other) => other.id !== row.id && other[fieldName] === value)) {
    throw new ApiError(409, `duplicate_${fieldName}`, `${fieldName}: ${value} already exists`);
  }
}

/** Increments the version if anything other than `active` differs from `storedRow`. */
export function assignVersion<Row extends VersionedRow>(row: Row, storedRow?: Row): Row {
  if (!storedRow) return row;
  const comparedRow = { ...storedRow, ...row, active: storedRow.active };
  const changed = JSON.stringify(comparedRow) !== JSON.stringify(storedRow);
  return changed ? { ...row, version: storedRow.version + 1 } : row;
}

function respondWithEtag(context: ApiContext, body: object): Response {
  const etag = `"${createHash("sha1").update(JSON.stringify(body)).digest("hex")}"`;
  context.header("ETag", etag);
  return context.req.header("If-None-Match") === etag
    ? context.body(null, 304)
    : context.json(body);
}

function filterByIds<Row extends CatalogueRow>({ req }: ApiContext, rows: Row[]): Row[] {
  const ids = req.query("ids")?.split(",");
  if (!ids) return rows;
  if (ids.length > MAX_FILTER_ID_COUNT) {
    throw new ApiError(422, "invalid_input", `ids: ${ids.length} exceeds ${MAX_FILTER_ID_COUNT}`);
  }
  return rows.filter((row) => ids.includes(row.id));
}

/** Adds the routes that list, create, read, update and deactivate a catalogue's rows. */
export function addCatalogueRoutes<Row extends CatalogueRow & Input, Input extends object>(
  router: Router,
  catalogue: Catalogue<Row, Input>,
): void {
  const { getTable, getSearchTexts, buildRow, filterRows } = catalogue;
  const { listVisibleRows = (context) => getTable(context.var.state) } = catalogue;

  function updateRow(state: State, id: string, patch: object): CatalogueRow {
    const storedRow = getRow(getTable(state), id);
    return Object.assign(storedRow, buildRow({ ...storedRow, ...patch }, state, storedRow));
  }

  router.get("/", (context) => {
    const search = context.req.query("search");
    const rows = filterByQuery(context, filterByIds(context, listVisibleRows(context)), ["active"]);
    const matchingRows = (filterRows?.(context, rows) ?? rows).filter((row) =>
      matchesSearch(getSearchTexts(row), search),
    );
    const sortedRows = sortItems(matchingRows, (row) => getSearchTexts(row)[0] ?? "");
    return respondWithEtag(context, paginateItems(context, sortedRows));
  });

  router.post("/", requireRole("admin"), async (context) => {
    const { state } = context.var;
    const input = await context.req.json<Input>();
    const values = { id: randomUUID(), orgId: state.organisation.id, active: true, ...input };
    if (getTable(state).some(({ id }) => id === values.id)) {
      return context.json(updateRow(state, values.id, input));
    }
    const row = buildRow(values, state);
    getTable(state).push(row);
    return context.json<CatalogueRow>(row, 201);
  });

  router.get("/:id", (context) =>
    respondWithEtag(context, getRow(listVisibleRows(context), context.req.param("id"))),
  );

  router.patch("/:id", requireRole("admin"), async (context) => {
    const patch = await context.req.json<Partial<Input>>();
    return context.json(updateRow(context.var.state, context.req.param("id"), patch));
  });

  router.delete("/:id", requireRole("admin"), (context) => {
    updateRow(context.var.state, context.req.param("id"), { active: false });
    return context.body(null, 204);
  });
}
