import CloudCheck from "lucide-react-native/icons/cloud-check";
import type { ReactNode } from "react";

import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { StackHeader } from "@/components/Header";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { hasFailed } from "@/features/sync/unsentRecords";
import { useSyncState } from "@/features/sync/useSyncState";
import { useTranslation } from "@/locales/useTranslation";
import { SyncStatusRow } from "@/screens/shared/SyncStatusRow";

import { RecordFailure } from "./RecordFailure";
import { RecordRow } from "./RecordRow";

export function UnsentRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const { unsentRecords } = useSyncState();
  const failedRecords = unsentRecords.filter(hasFailed);
  const pendingRecords = unsentRecords.filter((record) => !hasFailed(record));

  return (
    <Screen header={<StackHeader title={t("sync.unsentRecords")} />}>
      <CardList
        items={[...failedRecords, ...pendingRecords]}
        getKey={({ entry }) => entry.id}
        getSectionTitle={(record) => t(hasFailed(record) ? "sync.failed" : "sync.pending")}
        renderRow={(record) => (
          <>
            <RecordRow record={record} />
            {/* The key keeps a recycled row from inheriting another record's busy button. */}
            {hasFailed(record) && <RecordFailure key={record.entry.id} record={record} />}
          </>
        )}
        header={
          <ListGroup>
            <SyncStatusRow />
          </ListGroup>
        }
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t("sync.empty.title")}
            message={t("sync.empty.message")}
          />
        }
        footer={
          pendingRecords.length > 0 && (
            <Text variant="caption" color="textMuted" align="center">
              {t("sync.pendingNote")}
            </Text>
          )
        }
      />
    </Screen>
  );
}
