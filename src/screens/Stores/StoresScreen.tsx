import StoreIcon from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SearchField } from "@/components/SearchField";
import { SkeletonList } from "@/components/Skeleton";
import { NO_FILTERS } from "@/features/storeSearch/storeFilters";
import { useStoreIndex } from "@/features/storeSearch/useStoreIndex";
import type { SearchCriteria } from "@/features/storeSearch/useStoreSearch";
import { useManualSync } from "@/features/sync/useManualSync";
import { useSnapshot } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";
import { FirstDownloadFallback } from "@/screens/shared/FirstDownloadFallback";

import { StoreFilterBar } from "./StoreFilterBar";
import { StoreResults } from "./StoreResults";

/** A failed download is shown only on a phone that has no earlier one to index. */
function IndexFallback(): ReactNode {
  return useSnapshot() ? <SkeletonList /> : <FirstDownloadFallback />;
}

function NoStoresState(): ReactNode {
  const { t } = useTranslation();
  const manualSync = useManualSync();
  return (
    <EmptyState
      icon={StoreIcon}
      title={t("stores.empty.title")}
      message={t("stores.empty.message")}
      action={{ label: t("sync.syncNow"), onPress: manualSync.run }}
    />
  );
}

export function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  const index = useStoreIndex();
  const [criteria, setCriteria] = useState<SearchCriteria>({ query: "", filters: NO_FILTERS });
  const header = <TabHeader title={t("tabs.stores")} />;

  if (!index || index.entries.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>{index ? <NoStoresState /> : <IndexFallback />}</ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      toolbar={
        <>
          <SearchField
            value={criteria.query}
            onChangeText={(query) => setCriteria({ ...criteria, query })}
            placeholder={t("stores.searchPlaceholder")}
          />
          <StoreFilterBar
            index={index}
            filters={criteria.filters}
            onChange={(filters) => setCriteria({ ...criteria, filters })}
          />
        </>
      }
    >
      <StoreResults index={index} criteria={criteria} onChangeCriteria={setCriteria} />
    </Screen>
  );
}
