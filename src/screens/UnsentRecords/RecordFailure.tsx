import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { describeErrorCode } from "@/features/errors/errorMessages";
import { isDismissible, type UnsentRecord } from "@/features/sync/unsentRecords";
import { useRecordDismissal, useRecordRetry } from "@/features/sync/useFailedRecordActions";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { SPACING } from "@/theme/metrics";

/** Why the server refused `record` or its photos, and what the worker can do about it. */
export function RecordFailure({ record }: { record: UnsentRecord }): ReactNode {
  const { t } = useTranslation();
  const retry = useRecordRetry(record);
  const dismissal = useRecordDismissal(record);
  const { entry, failedEntries } = record;
  const errorCodes = new Set(failedEntries.flatMap(({ errorCode }) => errorCode ?? []));

  return (
    <Column gap="md" style={styles.failure}>
      <Banner
        tone="danger"
        title={
          entry.syncState === "failed"
            ? t("sync.recordRefused")
            : t("sync.photosRefused", { count: failedEntries.length })
        }
        message={[...errorCodes].map((code) => describeErrorCode(code, t)).join(" ")}
      />
      <ErrorBanner error={retry.error ?? dismissal.error} />
      <Row wrap gap="sm">
        {failedEntries.some(isDismissible) && (
          <Button
            fill
            compact
            variant="secondary"
            label={t("sync.dismiss.action")}
            onPress={dismissal.run}
          />
        )}
        <Button
          fill
          compact
          variant="secondary"
          label={t("common.retry")}
          busy={retry.pending}
          onPress={retry.run}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ failure: { paddingBottom: SPACING.lg } });
