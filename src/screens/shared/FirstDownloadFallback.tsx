import type { ReactNode } from "react";

import { SkeletonList } from "@/components/Skeleton";
import { useSession } from "@/features/session/useSession";
import { useSyncState } from "@/features/sync/useSyncState";

import { ErrorState } from "./QueryStates";

/** Stands in for a worker's data that this phone has not downloaded yet. */
export function FirstDownloadFallback({
  skeleton = <SkeletonList />,
}: {
  skeleton?: ReactNode;
}): ReactNode {
  const { sync } = useSession();
  const { error, downloading } = useSyncState().download;
  return error && !downloading ? (
    <ErrorState error={error} onRetry={() => sync.syncNow()} />
  ) : (
    skeleton
  );
}
