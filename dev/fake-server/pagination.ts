import { MAX_PAGE_SIZE, type Page } from "@/api/pagination";

import type { ApiContext } from "./context";
import { ApiError } from "./errors";

const DEFAULT_PAGE_SIZE = 100;

/** Returns the page that the request's `limit` and `cursor` select. A cursor is an offset. */
export function paginateItems<Item>({ req }: ApiContext, items: Item[]): Page<Item> {
  const limit = Number(req.query("limit") ?? DEFAULT_PAGE_SIZE);
  if (!(limit >= 1 && limit <= MAX_PAGE_SIZE)) {
    throw new ApiError(422, "invalid_input", `limit: ${limit} is not in 1..${MAX_PAGE_SIZE}`);
  }
  const startIndex = Number(req.query("cursor") ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
