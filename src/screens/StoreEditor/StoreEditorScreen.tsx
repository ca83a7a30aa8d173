import type { ReactNode } from "react";

import type { Store, Zone } from "@/api/generated";
import { ScrollContent } from "@/components/ScrollContent";
import { useStoreForm } from "@/features/storeEditor/useStoreForm";
import { useStoreSave } from "@/features/storeEditor/useStoreSave";
import { useActiveZones } from "@/features/zones/useActiveZones";
import { useTranslation } from "@/locales/useTranslation";
import { EditorFallback } from "@/screens/shared/Catalogue/EditorFallback";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";
import { DeactivatedBanner, RemoveItemButton } from "@/screens/shared/Catalogue/ItemActions";

import { DetailsSection } from "./DetailsSection";
import { LocationSection } from "./LocationSection";
import { ZoneSection } from "./ZoneSection";

function StoreEditor({ store, zones }: { store: Store | null; zones: Zone[] }): ReactNode {
  const { t } = useTranslation();
  const form = useStoreForm(store, zones);
  const editor = useStoreSave(form, store, zones);
  return (
    <EditorScreen
      title={t(store ? "storeEditor.editTitle" : "storeEditor.newTitle")}
      editor={editor}
      saveLabel={t("storeEditor.save")}
    >
      <ScrollContent>
        {store?.active === false && <DeactivatedBanner catalogue="stores" itemId={store.id} />}
        <DetailsSection form={form} />
        <LocationSection form={form} />
        <ZoneSection form={form} zones={zones} />
        {store?.active && (
          <RemoveItemButton
            editor={editor}
            catalogue="stores"
            itemId={store.id}
            itemName={store.name}
            warning={t("storeEditor.deactivationWarning")}
          />
        )}
      </ScrollContent>
    </EditorScreen>
  );
}

export function StoreEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const zoneQuery = useActiveZones();

  function renderEditor(store: Store | null): ReactNode {
    if (zoneQuery.data) return <StoreEditor store={store} zones={zoneQuery.data} />;
    return <EditorFallback title={t("manage.catalogues.stores")} query={zoneQuery} />;
  }

  return <EditorLoader catalogue="stores" renderEditor={renderEditor} />;
}
