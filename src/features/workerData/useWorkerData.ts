import { useMemo } from "react";
import { useStore } from "zustand";

import type { Store, Zone } from "@/api/generated";
import { useProfile, useSession } from "@/features/session/useSession";
import { useQueueEntries } from "@/features/sync/useSyncState";
import type {
  CatalogueItems,
  CatalogueName,
  Catalogues,
  RecordSnapshot,
} from "@/storage/OfflineCache";

import { mergeWorkerRecords, type WorkerRecords } from "./workerRecords";

const NO_ITEMS: never[] = [];

/** Returns a cached catalogue, deactivated items included. The array changes only with its content. */
export function useCatalogue<Name extends CatalogueName>(name: Name): CatalogueItems[Name][] {
  return useStore(
    useSession().storage.cache.state,
    (catalogues: Partial<Catalogues>) => catalogues[name]?.items ?? NO_ITEMS,
  );
}

export function useCachedStore(storeId: string | undefined): Store | undefined {
  const stores = useCatalogue("stores");
  return useMemo(() => stores.find((store) => store.id === storeId), [stores, storeId]);
}

/** Undefined until the first download on this phone has completed. */
export function useSnapshot(): RecordSnapshot | undefined {
  return useStore(useSession().storage.cache.state, (cache) => cache.snapshot);
}

export function useWorkerRecords(): WorkerRecords {
  const snapshot = useSnapshot();
  const entries = useQueueEntries();
  const { timezone } = useProfile().organisation;
  return useMemo(
    () => mergeWorkerRecords(snapshot, entries, timezone),
    [snapshot, entries, timezone],
  );
}

/** A worker without an active zone is always in zone. */
export function useAssignedZone(): Zone | undefined {
  const { zoneId } = useProfile().user;
  return useCatalogue("zones").find((zone) => zone.id === zoneId && zone.active);
}
