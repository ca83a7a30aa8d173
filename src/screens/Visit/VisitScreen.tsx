import { useLocalSearchParams } from "expo-router";
import StoreIcon from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";

import type { Store } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useManualSync } from "@/features/sync/useManualSync";
import { useCachedStore, useSnapshot, useWorkerRecords } from "@/features/workerData/useWorkerData";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { useTranslation } from "@/locales/useTranslation";
import { FirstDownloadFallback } from "@/screens/shared/FirstDownloadFallback";

import { CheckIn } from "./CheckIn";
import { UnfinishedVisit } from "./UnfinishedVisit";
import { VisitInProgress } from "./VisitInProgress";

export function VisitScreen(): ReactNode {
  const { t } = useTranslation();
  const manualSync = useManualSync();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const store = useCachedStore(storeId);
  // Until then the phone knows neither the required forms nor whether a visit is already open.
  const downloaded = useSnapshot() !== undefined;

  if (store && downloaded) return <StoreVisit key={store.id} store={store} />;
  return (
    <Screen header={<StackHeader title={t("visit.title")} />}>
      <ScrollContent>
        {downloaded ? (
          <EmptyState
            icon={StoreIcon}
            tone="neutral"
            title={t("visit.unknownStore.title")}
            message={t("visit.unknownStore.message")}
            action={{ label: t("common.retry"), onPress: manualSync.run }}
          />
        ) : (
          <FirstDownloadFallback />
        )}
      </ScrollContent>
    </Screen>
  );
}

function StoreVisit({ store }: { store: Store }): ReactNode {
  const { date: today, openVisit } = useTodayRoute();
  const { visits } = useWorkerRecords();
  // Kept after the visit ends, so that the check-in does not appear while the screen slides away.
  const [shownVisit, setShownVisit] = useState<LocalVisit | null>(null);
  if (openVisit?.storeId === store.id && openVisit.id !== shownVisit?.id) setShownVisit(openVisit);

  if (!shownVisit) return <CheckIn store={store} />;
  // A download after midnight no longer contains the visit.
  const visit = visits.find(({ id }) => id === shownVisit.id) ?? shownVisit;
  if (visit.status === "in_progress" && visit.date < today) {
    return <UnfinishedVisit storeName={store.name} onStartVisit={() => setShownVisit(null)} />;
  }
  return <VisitInProgress store={store} visit={visit} />;
}
