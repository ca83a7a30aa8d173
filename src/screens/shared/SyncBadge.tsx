import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Touchable } from "@/components/Touchable";
import { type SyncSummary, useSyncSummary } from "@/features/sync/useSyncSummary";
import { useTranslation } from "@/locales/useTranslation";
import type { Tone } from "@/theme/colors";

import { openUnsentRecords } from "./links";

export const SYNC_SYMBOLS: Record<SyncSummary["status"], { icon: LucideIcon; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: "success" },
  outdated: { icon: CloudDownload, tone: "neutral" },
  sending: { icon: CloudUpload, tone: "accent" },
  waiting: { icon: CloudOff, tone: "warning" },
  failed: { icon: CloudAlert, tone: "danger" },
};

/** Says whether the server has all of the worker's records, and opens those that it lacks. */
export function SyncBadge(): ReactNode {
  const { t } = useTranslation();
  const { status, label } = useSyncSummary();
  return (
    <Touchable accessibilityHint={t("sync.badgeHint")} onPress={openUnsentRecords}>
      <Badge label={label} {...SYNC_SYMBOLS[status]} />
    </Touchable>
  );
}
