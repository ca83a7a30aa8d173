import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import { useFormatter } from "@/features/session/useSession";
import { listMissingTasks, type VisitTask } from "@/features/visits/visitTasks";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { computeDisplayedDurationMs } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  visit: LocalVisit;
  tasks: VisitTask[];
}

export function VisitSummary({ visit, tasks }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const elapsedMs = computeDisplayedDurationMs(visit.checkInAt, useCurrentTime());
  const requiredCount = tasks.filter((task) => task.required).length;
  const savedCount = requiredCount - listMissingTasks(tasks).length;
  return (
    <Card variant="accent">
      <Row gap="md">
        <Column accessible style={styles.elapsed}>
          <Text variant="caption" color="accent">
            {t("visit.checkedInAt", { time: formatTime(visit.checkInAt) })}
          </Text>
          <Text variant="title" tabular>
            {formatDuration(elapsedMs)}
          </Text>
        </Column>
        {requiredCount > 0 && (
          <Column accessible style={styles.progress}>
            <Text variant="bodyStrong" color="accent" align="right">
              {t("visit.fraction", { number: savedCount, total: requiredCount })}
            </Text>
            <Text variant="caption" color="accent" align="right">
              {t("visit.requiredForms", { count: requiredCount })}
            </Text>
          </Column>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ elapsed: { flex: 3 }, progress: { flex: 2 } });
