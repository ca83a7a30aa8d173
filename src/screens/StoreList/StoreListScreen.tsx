import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";

export function StoreListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CatalogueListScreen
      catalogue="stores"
      importType="stores"
      searchPlaceholder={t("storeEditor.list.searchPlaceholder")}
      addLabel={t("storeEditor.list.add")}
      emptyTitle={t("storeEditor.list.emptyTitle")}
      emptyMessage={t("storeEditor.list.emptyMessage")}
      renderRow={(store, openItem) => (
        <ListRow
          leading={
            <IconTile icon={CATALOGUE_ICONS.stores} tone={store.active ? "accent" : "neutral"} />
          }
          title={store.name}
          subtitle={joinDetails([store.code, store.address || store.city])}
          onPress={openItem}
        />
      )}
    />
  );
}
