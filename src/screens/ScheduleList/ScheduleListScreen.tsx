import type { ReactNode } from "react";

import { Avatar } from "@/components/Disc";
import { ListRow } from "@/components/ListRow";
import { describeWeekdays } from "@/features/scheduleEditor/weekdays";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";
import { DateRangeBadge } from "@/screens/shared/Catalogue/DateRangeBadge";

export function ScheduleListScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <CatalogueListScreen
      catalogue="schedules"
      importType="schedules"
      searchPlaceholder={t("schedules.list.search")}
      addLabel={t("schedules.list.add")}
      emptyTitle={t("schedules.list.emptyTitle")}
      emptyMessage={t("schedules.list.emptyMessage")}
      renderRow={({ userName, weekdays, storeIds, validFrom, validTo }, openItem) => (
        <ListRow
          leading={<Avatar name={userName} />}
          title={userName}
          subtitle={joinDetails([
            describeWeekdays(weekdays, t, formatter),
            t("schedules.stops.count", { count: storeIds.length }),
            validTo &&
              t("schedules.dates.until", { date: formatter.formatDate(validTo, "fullDate") }),
          ])}
          footer={<DateRangeBadge startDate={validFrom} endDate={validTo} />}
          onPress={openItem}
        />
      )}
    />
  );
}
