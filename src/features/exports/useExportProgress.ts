import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ExportJob } from "@/api/generated";
import { RequestError } from "@/api/RequestError";
import type { LocalFile } from "@/device/types";
import { useApi, useSession } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";

import { downloadSpreadsheet } from "./downloadSpreadsheet";

const POLL_INTERVAL_MS = SECOND_MS;

export type ExportProgress =
  | { status: "building"; processedCount: number; totalCount: number | null }
  | { status: "downloading" }
  | { status: "empty" }
  | { status: "ready"; file: LocalFile; rowCount: number }
  | { status: "failed"; error: Error; retryExport: () => unknown };

function useExportFile(job: ExportJob): UseQueryResult<LocalFile> {
  const session = useSession();
  const { id, fileUrl: url, fileName: name, contentType: mimeType, totalCount } = job;
  return useQuery({
    queryKey: ["exports", id, "file"],
    queryFn:
      url && totalCount
        ? ({ signal }) => downloadSpreadsheet(session, { url, name, mimeType }, signal)
        : skipToken,
    staleTime: "static",
    gcTime: 0,
  });
}

/**
 * Polls a job until it ends, then downloads its file. After a connection failure, a retry resumes
 * the same job. After any failure that it cannot recover from, a retry calls `restartExport`.
 */
export function useExportProgress(
  initialJob: ExportJob,
  restartExport: () => unknown,
): ExportProgress {
  const api = useApi();
  const { id } = initialJob;
  const jobQuery = useQuery({
    queryKey: ["exports", id],
    queryFn: async () => (await api.getExport({ path: { id } })).data,
    initialData: initialJob,
    enabled: ({ state }) => state.data?.status === "running",
    refetchInterval: ({ state }) => (state.error ? false : POLL_INTERVAL_MS),
    gcTime: 0,
  });
  const job = jobQuery.data;
  const fileQuery = useExportFile(job);

  if (job.status === "failed") {
    const error = new RequestError(job.errorCode ?? "internal_error", job.errorMessage ?? "");
    return { status: "failed", error, retryExport: restartExport };
  }
  const { error, isFetching, refetch } = job.status === "running" ? jobQuery : fileQuery;
  if (error && !isFetching) {
    const isPermanent = error instanceof RequestError && error.isPermanent;
    return { status: "failed", error, retryExport: isPermanent ? restartExport : refetch };
  }

  const { processedCount, totalCount } = job;
  if (job.status === "running") return { status: "building", processedCount, totalCount };
  if (!totalCount) return { status: "empty" };
  if (!fileQuery.data) return { status: "downloading" };
  return { status: "ready", file: fileQuery.data, rowCount: totalCount };
}
