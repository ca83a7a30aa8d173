import type { ReactNode } from "react";

import type { Survey } from "@/api/generated";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";
import { DateRangeBadge } from "@/screens/shared/Catalogue/DateRangeBadge";

export function SurveyListScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatter();

  function describeStores({ storeIds }: Survey): string {
    if (storeIds === null) return t("formBuilder.stores.everyStore");
    return t("formBuilder.stores.count", {
      count: storeIds.length,
      number: formatNumber(storeIds.length),
    });
  }

  return (
    <CatalogueListScreen
      catalogue="surveys"
      searchPlaceholder={t("formBuilder.surveys.search")}
      addLabel={t("formBuilder.surveys.add")}
      emptyTitle={t("formBuilder.surveys.emptyTitle")}
      emptyMessage={t("formBuilder.surveys.emptyMessage")}
      renderRow={(survey, openItem) => (
        <ListRow
          leading={
            <IconTile icon={CATALOGUE_ICONS.surveys} tone={survey.active ? "accent" : "neutral"} />
          }
          title={survey.title}
          subtitle={joinDetails([
            formatDateRange(survey.activeFrom, survey.activeTo),
            describeStores(survey),
          ])}
          footer={
            survey.active && (
              <DateRangeBadge startDate={survey.activeFrom} endDate={survey.activeTo} />
            )
          }
          onPress={openItem}
        />
      )}
    />
  );
}
