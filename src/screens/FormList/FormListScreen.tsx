import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";

export function FormListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CatalogueListScreen
      catalogue="forms"
      searchPlaceholder={t("formBuilder.forms.search")}
      addLabel={t("formBuilder.forms.add")}
      emptyTitle={t("formBuilder.forms.emptyTitle")}
      emptyMessage={t("formBuilder.forms.emptyMessage")}
      renderRow={(form, openItem) => (
        <ListRow
          leading={
            <IconTile icon={CATALOGUE_ICONS.forms} tone={form.active ? "accent" : "neutral"} />
          }
          title={form.name}
          subtitle={joinDetails([
            t("formBuilder.forms.fieldCount", { count: form.fields.length }),
            form.required && t("formBuilder.forms.required"),
          ])}
          onPress={openItem}
        />
      )}
    />
  );
}
