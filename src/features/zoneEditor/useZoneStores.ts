import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { StorePage } from "@/api/generated";
import { fetchAllPages } from "@/api/pagination";
import { useApi } from "@/features/session/useSession";
import { MINUTE_MS } from "@/lib/dates";
import { filterInsidePolygon, type Position } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";

import type { PolygonDraft } from "./usePolygonDraft";

const MAX_DRAWN_STORE_COUNT = 300;
const GRID_CELLS_PER_DEGREE = 10;

type Bounds = Record<"minLat" | "maxLat" | "minLng" | "maxLng", number>;

/** Widens the bounding box to a grid, so that most edits of a polygon reuse the loaded stores. */
function computeGridBounds(vertices: Position[]): Bounds {
  const rows = vertices.map(({ lat }) => lat * GRID_CELLS_PER_DEGREE);
  const columns = vertices.map(({ lng }) => lng * GRID_CELLS_PER_DEGREE);
  return {
    minLat: Math.floor(Math.min(...rows)) / GRID_CELLS_PER_DEGREE,
    maxLat: Math.ceil(Math.max(...rows)) / GRID_CELLS_PER_DEGREE,
    minLng: Math.floor(Math.min(...columns)) / GRID_CELLS_PER_DEGREE,
    maxLng: Math.ceil(Math.max(...columns)) / GRID_CELLS_PER_DEGREE,
  };
}

function computeRegionBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Bounds {
  return {
    minLat: Math.max(lat - latDelta / 2, -90),
    maxLat: Math.min(lat + latDelta / 2, 90),
    minLng: Math.max(lng - lngDelta / 2, -180),
    maxLng: Math.min(lng + lngDelta / 2, 180),
  };
}

/** Counts the active stores inside the polygon. Null while it is invalid or they are not loaded. */
export function useEnclosedStoreCount({ vertices, valid }: PolygonDraft): number | null {
  const api = useApi();
  const bounds = valid ? computeGridBounds(vertices) : null;
  const stores = useQuery({
    queryKey: ["stores", "allInBounds", bounds],
    queryFn: bounds
      ? () =>
          fetchAllPages((page) => api.listStores({ query: { ...page, ...bounds, active: true } }))
      : skipToken,
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
  }).data;
  return useMemo(
    () => (stores ? filterInsidePolygon(stores, vertices).length : null),
    [stores, vertices],
  );
}

/** Loads as many of the active stores in `region` as a phone's map draws smoothly. */
export function useVisibleStores(region: MapRegion | null): StorePage | undefined {
  const api = useApi();
  const query = region && {
    ...computeRegionBounds(region),
    active: true,
    limit: MAX_DRAWN_STORE_COUNT,
  };
  return useQuery({
    queryKey: ["stores", "visible", query],
    queryFn: query ? async () => (await api.listStores({ query })).data : skipToken,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
  }).data;
}
