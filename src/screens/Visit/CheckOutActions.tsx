import type { ReactNode } from "react";

import type { Store } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useCheckOut } from "@/features/visits/useCheckOut";
import type { VisitTask } from "@/features/visits/visitTasks";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

interface Props {
  store: Store;
  visit: LocalVisit;
  tasks: VisitTask[];
}

export function CheckOutActions({ store, visit, tasks }: Props): ReactNode {
  const { t } = useTranslation();
  const { checkOut, blockingTasks } = useCheckOut(store, visit.id, tasks);
  return (
    <>
      {blockingTasks[0] && (
        <Banner
          tone="danger"
          title={t("visit.checkOut.refusedTitle", { name: blockingTasks[0].title })}
          message={t("visit.checkOut.refusedMessage", { count: blockingTasks.length })}
        />
      )}
      <ErrorBanner error={checkOut.error} />
      <Button
        label={t("visit.checkOut.action")}
        busy={checkOut.pending || visit.status !== "in_progress"}
        onPress={checkOut.run}
      />
    </>
  );
}
