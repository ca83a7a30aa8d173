import { type ReactNode, useState } from "react";

import { CardList } from "@/components/CardList";
import { NoMatchesState } from "@/components/NoMatchesState";
import { SkeletonList } from "@/components/Skeleton";
import { computeStoreDay } from "@/features/route/storeDay";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useFormatter, useSession } from "@/features/session/useSession";
import { hasActiveFilter, NO_FILTERS } from "@/features/storeSearch/storeFilters";
import type { StoreIndex } from "@/features/storeSearch/storeIndex";
import { type SearchCriteria, useStoreSearch } from "@/features/storeSearch/useStoreSearch";
import { useTranslation } from "@/locales/useTranslation";

import { StoreRow } from "./StoreRow";

/** FlashList lays out every item that it is given, which would dominate the cost of a keystroke. */
const PAGE_SIZE = 100;

interface Props {
  index: StoreIndex;
  criteria: SearchCriteria;
  onChangeCriteria: (criteria: SearchCriteria) => void;
}

function NoResults({ criteria, onChangeCriteria }: Omit<Props, "index">): ReactNode {
  const { t } = useTranslation();
  if (hasActiveFilter(criteria.filters)) {
    const onPress = (): void => onChangeCriteria({ ...criteria, filters: NO_FILTERS });
    return (
      <NoMatchesState
        message={t("stores.filters.noMatches")}
        action={{ label: t("stores.filters.clear"), onPress }}
      />
    );
  }
  const onPress = (): void => onChangeCriteria({ ...criteria, query: "" });
  return <NoMatchesState action={{ label: t("stores.showAll"), onPress }} />;
}

export function StoreResults({ index, criteria, onChangeCriteria }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { sync } = useSession();
  const route = useTodayRoute();
  const { matches, approximate, pending } = useStoreSearch(index, criteria, route.visits);
  const [paging, setPaging] = useState({ criteria, rowCount: PAGE_SIZE });
  const rowCount = paging.criteria === criteria ? paging.rowCount : PAGE_SIZE;

  const countText = t(approximate ? "stores.closeMatchCount" : "stores.matchCount", {
    count: matches.length,
    total: formatNumber(matches.length),
  });
  const title = `${countText} · ${t(index.origin ? "stores.nearestFirst" : "stores.byName")}`;

  return (
    <CardList
      items={matches.slice(0, rowCount)}
      getKey={({ store }) => store.id}
      getSectionTitle={() => title}
      renderRow={({ store }) => {
        const { seq, status } = computeStoreDay(route, store.id);
        return <StoreRow store={store} origin={index.origin} seq={seq} status={status} />;
      }}
      empty={
        pending ? (
          <SkeletonList rowCount={3} />
        ) : (
          <NoResults criteria={criteria} onChangeCriteria={onChangeCriteria} />
        )
      }
      scrollResetKey={criteria}
      onRefresh={() => sync.syncNow()}
      onEndReached={() => {
        if (rowCount < matches.length) setPaging({ criteria, rowCount: rowCount + PAGE_SIZE });
      }}
    />
  );
}
