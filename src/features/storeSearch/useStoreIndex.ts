import { useCallback } from "react";
import { useStore } from "zustand";

import { useCurrentPosition } from "@/features/location/useCurrentPosition";
import { useSession } from "@/features/session/useSession";
import { useAsyncResult } from "@/lib/useAsyncResult";

import { buildStoreIndex, sortIndexByDistance, type StoreIndex } from "./storeIndex";

/** Undefined until the stores have been downloaded and indexed. Nearest first, given a position. */
export function useStoreIndex(): StoreIndex | undefined {
  const catalogue = useStore(useSession().storage.cache.state, (cache) => cache.stores);
  const position = useCurrentPosition();

  const buildIndex = useCallback(
    async () => catalogue && buildStoreIndex(catalogue.items),
    [catalogue],
  );
  const index = useAsyncResult(buildIndex);

  const sortIndex = useCallback(
    async () => (index && position ? sortIndexByDistance(index, position) : index),
    [index, position],
  );
  return useAsyncResult(sortIndex);
}
