import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ComponentProps, ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Touchable } from "@/components/Touchable";
import { hasFailed } from "@/features/sync/unsentRecords";
import { useSyncState } from "@/features/sync/useSyncState";
import { useTranslation } from "@/locales/useTranslation";

export function openUnsentRecords(): void {
  router.navigate("/unsent-records");
}

function useBadgeProps(): ComponentProps<typeof Badge> {
  const { t } = useTranslation();
  const { unsentRecords, backoff } = useSyncState();
  const failedCount = unsentRecords.filter(hasFailed).length;

  if (failedCount > 0) {
    const label = t("sync.failedCount", { count: failedCount });
    return { label, tone: "danger", icon: CircleAlert };
  }
  if (unsentRecords.length === 0) {
    return { label: t("sync.synced"), tone: "success", icon: CloudCheck };
  }
  const label = t("sync.pendingCount", { count: unsentRecords.length });
  return backoff
    ? { label, tone: "warning", icon: CloudOff }
    : { label, tone: "accent", icon: CloudUpload };
}

/** Says whether the server has all of the worker's records, and opens those that it lacks. */
export function SyncBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t("sync.badgeHint")} onPress={openUnsentRecords}>
      <Badge {...useBadgeProps()} />
    </Touchable>
  );
}
