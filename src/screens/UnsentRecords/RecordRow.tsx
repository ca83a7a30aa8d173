import type { LucideIcon } from "lucide-react-native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import ClipboardX from "lucide-react-native/icons/clipboard-x";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import MapPinX from "lucide-react-native/icons/map-pin-x";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormatter, useProfile, useToday } from "@/features/session/useSession";
import {
  getRecordName,
  getRecordStoreName,
  getRecordType,
  type RecordType,
} from "@/features/sync/recordNames";
import { hasFailed, type UnsentRecord } from "@/features/sync/unsentRecords";
import type { FieldRecordEntry } from "@/features/sync/uploadOrder";
import { useCachedStore, useWorkerRecords } from "@/features/workerData/useWorkerData";
import { getLocalDate } from "@/lib/dates";
import { joinDetails } from "@/lib/text";
import type { Translate } from "@/locales/translator";
import { useTranslation } from "@/locales/useTranslation";
import { getVisitId } from "@/storage/queueEntry";

const ICONS: Record<RecordType, LucideIcon> = {
  clock_in: Clock,
  clock_out: Clock,
  checkIn: MapPin,
  checkOut: MapPinCheck,
  skip: MapPinX,
  cancellation: MapPinX,
  capture: ClipboardList,
  captureDeletion: ClipboardX,
  response: MessageSquareText,
};

function useStoreName(entry: FieldRecordEntry): string | null {
  const visit = useWorkerRecords().visits.find(({ id }) => id === getVisitId(entry.record));
  // The phone does not keep the synced visits of earlier days.
  return useCachedStore(visit?.storeId)?.name ?? getRecordStoreName(entry);
}

/** Includes the date unless it is today's. */
function useTimeText(createdAt: string): string {
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const date = getLocalDate(createdAt, useProfile().organisation.timezone);
  const time = formatTime(createdAt);
  return date === today ? time : `${formatDate(date, "weekdayDate")}, ${time}`;
}

function describeProgress(
  { entry, blocked, unsentPhotoCount: count }: UnsentRecord,
  t: Translate,
): string | null {
  if (entry.syncState === "pending" && blocked) return t("sync.blocked");
  if (count === 0) return null;
  return t(entry.syncState === "synced" ? "sync.onlyPhotosLeft" : "sync.photosLeft", { count });
}

export function RecordRow({ record }: { record: UnsentRecord }): ReactNode {
  const { t } = useTranslation();
  const { entry } = record;
  const storeName = useStoreName(entry);
  const timeText = useTimeText(entry.createdAt);
  const progress = describeProgress(record, t);
  const icon = ICONS[getRecordType(entry.record)];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={hasFailed(record) ? "danger" : "neutral"} />}
      title={getRecordName(entry, t)}
      subtitle={joinDetails([timeText, storeName])}
      footer={
        progress !== null && (
          <Text variant="caption" color="textSecondary">
            {progress}
          </Text>
        )
      }
    />
  );
}
