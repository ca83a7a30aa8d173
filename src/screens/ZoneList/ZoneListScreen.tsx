import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { useTranslation } from "@/locales/useTranslation";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";

import { ZoneThumbnail } from "./ZoneThumbnail";

export function ZoneListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CatalogueListScreen
      catalogue="zones"
      searchPlaceholder={t("zones.name")}
      addLabel={t("zones.list.add")}
      emptyTitle={t("zones.list.emptyTitle")}
      emptyMessage={t("zones.list.emptyMessage")}
      renderRow={(zone, openItem) => (
        <ListRow
          leading={<ZoneThumbnail zone={zone} />}
          title={zone.name}
          subtitle={t("zones.pointCount", { count: zone.polygon.length })}
          onPress={openItem}
        />
      )}
    />
  );
}
