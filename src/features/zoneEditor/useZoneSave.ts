import type { Zone } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import type { ZoneForm } from "./useZoneForm";

export function useZoneSave(form: ZoneForm, zone: Zone | null): Editor {
  const api = useApi();
  const { t } = useTranslation();
  return useEditor({
    form,
    fieldsByErrorCode: { invalid_polygon: "polygon" },
    async saveValues(body) {
      if (zone) await api.updateZone({ path: { id: zone.id }, body });
      else await api.createZone({ body });
      return t("zones.saved");
    },
  });
}
