import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

import type { Store } from "@/api/generated";
import { navigateBack, StackHeader } from "@/components/Header";
import { Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { useSession } from "@/features/session/useSession";
import { describeUnsavedTasks } from "@/features/visits/useCheckOut";
import { useVisitTasks } from "@/features/visits/useVisitTasks";
import { saveCancellation } from "@/features/visits/visitRecords";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { useTranslation } from "@/locales/useTranslation";
import { PreviousVisit } from "@/screens/shared/PreviousVisit";

import { CheckOutActions } from "./CheckOutActions";
import { CouldNotVisitButton } from "./CouldNotVisitButton";
import { StoreHeading } from "./StoreHeading";
import { VisitSummary } from "./VisitSummary";
import { VisitTabs } from "./VisitTabs";

export function VisitInProgress({ store, visit }: { store: Store; visit: LocalVisit }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const tasks = useVisitTasks(visit);
  const ended = visit.status !== "in_progress";

  // Covers a check-out, a cancellation, and a download which shows that another phone ended it.
  useFocusEffect(
    useCallback(() => {
      if (ended) navigateBack();
    }, [ended]),
  );

  return (
    <Screen
      header={<StackHeader title={t("visit.title")} />}
      footer={<CheckOutActions store={store} visit={visit} tasks={tasks} />}
    >
      <VisitTabs
        tasks={tasks}
        header={
          <>
            <StoreHeading store={store} />
            <VisitSummary visit={visit} tasks={tasks} />
          </>
        }
        footer={
          <>
            <PreviousVisit storeId={store.id} />
            <Row>
              <CouldNotVisitButton
                unsavedWarning={describeUnsavedTasks(tasks, t)}
                onSave={(reason) => saveCancellation(session, store, visit.id, reason)}
              />
            </Row>
          </>
        }
      />
    </Screen>
  );
}
