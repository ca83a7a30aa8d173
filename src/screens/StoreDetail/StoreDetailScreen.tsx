import { useLocalSearchParams } from "expo-router";
import StoreIcon from "lucide-react-native/icons/store";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { navigateBack, StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { computeStoreDay } from "@/features/route/storeDay";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useCachedStore, useSnapshot } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";
import { FirstDownloadFallback } from "@/screens/shared/FirstDownloadFallback";
import { PreviousVisit } from "@/screens/shared/PreviousVisit";

import { StartVisitButton } from "./StartVisitButton";
import { StoreCard } from "./StoreCard";
import { StoreProperties } from "./StoreProperties";
import { TodayStatus } from "./TodayStatus";

function MissingStoreState(): ReactNode {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  if (!snapshot) return <FirstDownloadFallback />;
  return (
    <EmptyState
      icon={StoreIcon}
      tone="neutral"
      title={t("stores.detail.notFound")}
      message={t("errors.codes.not_found")}
      action={{ label: t("common.close"), onPress: navigateBack }}
    />
  );
}

export function StoreDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const store = useCachedStore(storeId);
  const route = useTodayRoute();
  const header = <StackHeader title={t("stores.detail.title")} />;

  if (!store) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <MissingStoreState />
        </ScrollContent>
      </Screen>
    );
  }

  const storeDay = computeStoreDay(route, storeId);
  // Without today's route, the phone cannot tell whether the store is one of its stops.
  const unplanned = storeDay.seq === null && route.cacheStatus === "current";
  const visitOpen = route.openVisit?.storeId === storeId;
  return (
    <Screen
      header={header}
      footer={
        (store.active || visitOpen) && (
          <StartVisitButton storeId={storeId} unplanned={unplanned} visitOpen={visitOpen} />
        )
      }
    >
      <ScrollContent>
        {!store.active && (
          <Banner
            tone="warning"
            title={t("stores.detail.deactivated.title")}
            message={t("stores.detail.deactivated.message")}
          />
        )}
        <StoreCard store={store} />
        <TodayStatus storeDay={storeDay} stopCount={route.stops.length} unplanned={unplanned} />
        <PreviousVisit storeId={storeId} />
        <StoreProperties store={store} />
      </ScrollContent>
    </Screen>
  );
}
