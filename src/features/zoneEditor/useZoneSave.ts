import type { Zone } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { useTranslation } from "@/locales/useTranslation";

import type { ZoneForm } from "./useZoneForm";

export function useZoneSave(form: ZoneForm, zone: Zone | null): Editor {
  const { t } = useTranslation();
  const saveItem = useItemSave("zones", zone);
  return useEditor({
    form,
    fieldsByErrorCode: { invalid_polygon: "polygon" },
    async saveValues(body) {
      await saveItem(body);
      return t("zones.saved");
    },
  });
}
