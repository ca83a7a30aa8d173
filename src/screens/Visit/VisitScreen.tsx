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
import { useCachedStore, useSnapshot } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";
import { FirstDownloadFallback } from "@/screens/shared/FirstDownloadFallback";

import { CheckIn } from "./CheckIn";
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
  const { openVisit, visits } = useTodayRoute();
  // Kept after the visit ends, so that the check-in does not appear while the screen slides away.
  const [visitId, setVisitId] = useState<string | null>(null);
  if (openVisit?.storeId === store.id && openVisit.id !== visitId) setVisitId(openVisit.id);

  const visit = visits.find(({ id }) => id === visitId);
  return visit ? <VisitInProgress store={store} visit={visit} /> : <CheckIn store={store} />;
}
