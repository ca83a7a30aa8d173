import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { SkeletonBlock, SkeletonList } from "@/components/Skeleton";
import type { SourceSelection } from "@/features/reports/answerSources";
import { useTranslation } from "@/locales/useTranslation";
import { CATALOGUE_ICONS } from "@/screens/shared/Catalogue/catalogueIcons";
import { QueryFallback } from "@/screens/shared/QueryStates";

export function NoDataState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarSearch}
      title={t("reports.noData.title")}
      message={t("reports.noData.message")}
    />
  );
}

/** The shape of a summary card above its rows. */
export function ReportSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={180} />
      <SkeletonList rowCount={4} />
    </Column>
  );
}

/** Stands in for the forms and surveys while they load, fail to load or do not exist. */
export function SourceFallback({ query }: Pick<SourceSelection, "query">): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} skeleton={<SkeletonList rowCount={1} />} />;
  return (
    <EmptyState
      icon={CATALOGUE_ICONS.forms}
      title={t("reports.sources.empty.title")}
      message={t("reports.sources.empty.message")}
    />
  );
}
