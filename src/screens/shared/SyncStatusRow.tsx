import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import { describeError } from "@/features/errors/errorMessages";
import { useFormatter } from "@/features/session/useSession";
import { useManualSync } from "@/features/sync/useManualSync";
import { useSyncState } from "@/features/sync/useSyncState";
import { useSyncSummary } from "@/features/sync/useSyncSummary";
import { useSnapshot } from "@/features/workerData/useWorkerData";
import { MINUTE_MS, SECOND_MS, toEpochMs } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { SYNC_SYMBOLS } from "./SyncBadge";

function Detail({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

function NextAttempt({ nextAttemptAtMs }: { nextAttemptAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = nextAttemptAtMs - useCurrentTime(SECOND_MS);
  if (remainingMs < SECOND_MS) return <Detail>{t("sync.retrying")}</Detail>;
  return (
    <Detail>
      {remainingMs < MINUTE_MS
        ? t("sync.nextTryInSeconds", { seconds: Math.floor(remainingMs / SECOND_MS) })
        : t("sync.nextTryInMinutes", { minutes: Math.round(remainingMs / MINUTE_MS) })}
    </Detail>
  );
}

function LastSync(): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useCurrentTime();
  const snapshot = useSnapshot();
  if (!snapshot) return <Detail>{t("sync.neverDownloaded")}</Detail>;
  const age = formatAge(nowMs - toEpochMs(snapshot.downloadedAt));
  return <Detail>{t("sync.lastSync", { age })}</Detail>;
}

/** A `ListGroup` row with the state of sync and "Sync now", which wraps when it does not fit. */
export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const { status, label } = useSyncSummary();
  const { backoff, download } = useSyncState();
  const manualSync = useManualSync();
  const error = backoff?.error ?? download.error;

  return (
    <Row wrap gap="md" style={styles.row}>
      <Row gap="md" style={styles.status}>
        <IconTile {...SYNC_SYMBOLS[status]} />
        <Column accessible fill gap="xxs">
          <Text variant="bodyStrong">{label}</Text>
          {error !== null && (
            <Detail>{describeError(error, t("sync.outcome.failed"), t).title}</Detail>
          )}
          {backoff && <NextAttempt nextAttemptAtMs={backoff.nextAttemptAtMs} />}
          <LastSync />
        </Column>
      </Row>
      <Button
        fill
        compact
        variant="secondary"
        label={t("sync.syncNow")}
        busy={manualSync.pending}
        onPress={manualSync.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  // Takes nearly all spare width, so the button fills a line only when it is alone on it.
  status: { flexGrow: 100, flexBasis: 170 },
});
