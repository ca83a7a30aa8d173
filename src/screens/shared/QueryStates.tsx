import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { hasErrorCode } from "@/api/RequestError";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { SkeletonList } from "@/components/Skeleton";
import { useCurrentTime } from "@/device/useCurrentTime";
import { describeError } from "@/features/errors/errorMessages";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

type QueryStatus = Pick<UseQueryResult, "data" | "error" | "dataUpdatedAt"> & {
  refetch: () => unknown;
};

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={hasErrorCode(error, "no_connection") ? CloudOff : TriangleAlert}
      tone="warning"
      action={{ label: t("common.retry"), onPress: onRetry }}
      {...describeError(error, t("common.loadFailed"), t)}
    />
  );
}

/** Stands in for a query that has no data: its error with Retry, or `skeleton` while it loads. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: {
  query: QueryStatus;
  skeleton?: ReactNode;
}): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

/** States the age of cached data whose refetch failed. Renders nothing otherwise. */
export function StaleDataBanner({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const ageMs = useCurrentTime() - query.dataUpdatedAt;
  if (!query.error || query.data === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={describeError(query.error, t("common.refreshFailed"), t).title}
      message={t("common.staleData", { age: formatAge(ageMs) })}
      action={{ label: t("common.retry"), onPress: query.refetch }}
    />
  );
}
