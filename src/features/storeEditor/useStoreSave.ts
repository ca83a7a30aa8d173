import type { Store, Zone } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { findCoveringZone } from "@/features/zones/coveringZone";
import { parseCoordinates } from "@/lib/coordinates";
import { useTranslation } from "@/locales/useTranslation";

import type { StoreForm } from "./useStoreForm";

export function useStoreSave(form: StoreForm, store: Store | null, zones: Zone[]): Editor {
  const { t } = useTranslation();
  // Given a position without `zoneId`, the server would replace a chosen zone.
  const saveItem = useItemSave("stores", store, ["lat", "lng", "zoneId"]);
  return useEditor({
    form,
    fieldsByErrorCode: { duplicate_code: "code" },
    async saveValues({ coordinates, radiusM, chosenZoneId, ...fields }) {
      const position = parseCoordinates(coordinates);
      if (!position) throw new Error(`coordinates: "${coordinates}" was saved without validation`);
      await saveItem({
        ...fields,
        ...position,
        code: fields.code || null,
        radiusM: Number(radiusM),
        zoneId: chosenZoneId ?? findCoveringZone(position, zones)?.id ?? null,
      });
      return t("storeEditor.saved");
    },
  });
}
