import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";

import type { Api, ImportJob } from "@/api/generated";
import { logUnexpectedError } from "@/api/RequestError";
import { useConfirmation } from "@/components/useConfirmation";
import { useSession } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

const POLL_INTERVAL_MS = SECOND_MS;

async function fetchJob(api: Api, id: string): Promise<ImportJob> {
  return (await api.getImport({ path: { id } })).data;
}

/** Polls without a mounted screen. The first failed request, such as after sign-out, rejects. */
async function waitForJobEnd(api: Api, id: string): Promise<void> {
  while ((await fetchJob(api, id)).status === "running") {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Polls a job until it ends, also after failed requests, then invalidates every query. */
export function useImportJob(startedJob: ImportJob): { job: ImportJob; pollingFailed: boolean } {
  const { api, device } = useSession();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { data: job, isError } = useQuery({
    queryKey: ["imports", startedJob.id],
    queryFn: () => fetchJob(api, startedJob.id),
    initialData: startedJob,
    enabled: ({ state }) => state.data?.status === "running",
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { status } = job;

  useEffect(() => {
    if (status === "running") return;
    device.system.playHaptic(status === "completed" ? "success" : "error");
    void queryClient.invalidateQueries();
  }, [status, device, queryClient]);

  usePreventRemove(status === "running", async ({ data }) => {
    const confirmed = await requestConfirmation({
      title: t("imports.leave.title"),
      message: t("imports.leave.message"),
      confirmLabel: t("imports.leave.action"),
    });
    if (!confirmed) return;
    navigation.dispatch(data.action);
    await waitForJobEnd(api, job.id).catch(logUnexpectedError);
    await queryClient.invalidateQueries();
  });

  return { job, pollingFailed: isError };
}
