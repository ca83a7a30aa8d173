import CircleAlert from "lucide-react-native/icons/circle-alert";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { getRecordName } from "@/features/sync/recordNames";
import { hasFailed } from "@/features/sync/unsentRecords";
import { useSyncState } from "@/features/sync/useSyncState";
import { useTranslation } from "@/locales/useTranslation";
import { openUnsentRecords } from "@/screens/shared/links";
import { SyncStatusRow } from "@/screens/shared/SyncStatusRow";

const MAX_FAILED_ROW_COUNT = 2;

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const { unsentRecords } = useSyncState();
  const listedRecords = unsentRecords.filter(hasFailed).slice(0, MAX_FAILED_ROW_COUNT);

  return (
    <Section title={t("settings.sync.title")}>
      <ListGroup>
        <SyncStatusRow />
        {listedRecords.map(({ entry }) => (
          <ListRow
            key={entry.id}
            leading={<IconTile icon={CircleAlert} tone="danger" />}
            title={t(
              entry.syncState === "failed" ? "settings.sync.notSent" : "settings.sync.photoNotSent",
              { name: getRecordName(entry, t) },
            )}
            subtitle={t("settings.sync.seeWhy")}
            onPress={openUnsentRecords}
          />
        ))}
        {unsentRecords.length > listedRecords.length && (
          <ListRow
            leading={<IconTile icon={Inbox} />}
            title={t("sync.unsentRecords")}
            value={String(unsentRecords.length)}
            onPress={openUnsentRecords}
          />
        )}
      </ListGroup>
    </Section>
  );
}
