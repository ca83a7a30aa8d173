import type { ReactNode } from "react";

import type { Page } from "@/api/pagination";
import { CardList, type CardListProps } from "@/components/CardList";
import { SkeletonList } from "@/components/Skeleton";
import type { PagedQuery } from "@/features/queries/usePagedQuery";

import { ErrorState, QueryFallback, StaleDataBanner } from "./QueryStates";

interface Props<Item> extends Pick<
  CardListProps<Item>,
  "getKey" | "renderRow" | "getSectionTitle" | "header" | "empty" | "scrollResetKey" | "onRefresh"
> {
  pagedQuery: PagedQuery<Page<Item>>;
  skeleton?: ReactNode;
}

/** A server list with its loading, error, stale and empty states, paging and pull to refresh. */
export function PagedCardList<Item>({
  pagedQuery,
  header,
  empty,
  skeleton,
  ...listProps
}: Props<Item>): ReactNode {
  const { query, items, loadNextPage } = pagedQuery;
  return (
    <CardList
      items={items}
      header={
        (header || query.isRefetchError) && (
          <>
            {query.isRefetchError && <StaleDataBanner query={query} />}
            {header}
          </>
        )
      }
      empty={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      footer={<NextPageState pagedQuery={pagedQuery} />}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

/** Ends a paged list while its next page is loading or has failed. */
export function NextPageState({
  pagedQuery: { query, loadNextPage },
}: {
  pagedQuery: PagedQuery<Page<unknown>>;
}): ReactNode {
  if (query.isFetchingNextPage) return <SkeletonList rowCount={2} />;
  if (!query.isFetchNextPageError || query.isFetching) return null;
  return <ErrorState error={query.error} onRetry={loadNextPage} />;
}
