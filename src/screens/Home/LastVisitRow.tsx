import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/features/session/useSession";
import { useCachedStore } from "@/features/workerData/useWorkerData";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { useTranslation } from "@/locales/useTranslation";

export function LastVisitRow({ visit }: { visit: LocalVisit }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const store = useCachedStore(visit.storeId);
  if (!store || !visit.checkOutAt) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title={store.name}
        subtitle={t("home.lastVisit", {
          times: formatTimeRange(visit.checkInAt, visit.checkOutAt),
        })}
        onPress={() => router.navigate(`/store/${store.id}`)}
      />
    </ListGroup>
  );
}
