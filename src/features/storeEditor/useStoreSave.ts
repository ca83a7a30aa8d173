import type { Store, StoreInput, Zone } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useApi } from "@/features/session/useSession";
import { findCoveringZone } from "@/features/zones/coveringZone";
import { parseCoordinates } from "@/lib/coordinates";
import { useTranslation } from "@/locales/useTranslation";

import type { StoreForm } from "./useStoreForm";

export function useStoreSave(form: StoreForm, store: Store | null, zones: Zone[]): Editor {
  const api = useApi();
  const { t } = useTranslation();
  return useEditor({
    form,
    fieldsByErrorCode: { duplicate_code: "code" },
    async saveValues({ coordinates, radiusM, chosenZoneId, ...fields }) {
      const position = parseCoordinates(coordinates);
      if (!position) throw new Error(`coordinates: "${coordinates}" was saved without validation`);
      const body: StoreInput = {
        ...fields,
        ...position,
        radiusM: Number(radiusM),
        zoneId: chosenZoneId ?? findCoveringZone(position, zones)?.id ?? null,
      };
      if (store) await api.updateStore({ path: { id: store.id }, body });
      else await api.createStore({ body });
      return t("storeEditor.saved");
    },
  });
}
