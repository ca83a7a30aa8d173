import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { computeProgress } from "@/features/answers/draftValues";
import type { DraftManager } from "@/features/visits/DraftManager";
import { useTranslation } from "@/locales/useTranslation";

export function FormProgress({ manager }: { manager: DraftManager }): ReactNode {
  const { t } = useTranslation();
  const values = useStore(manager.editor.state, (state) => state.values);
  const status = useStore(manager.state, (state) => state.status);
  const { answeredCount, totalCount } = computeProgress(manager.task.draft.fields, values);
  const progressText = t("visit.task.answered", { answeredCount, totalCount });
  return (
    <Column gap="xs">
      <ProgressBar fraction={answeredCount / totalCount} accessibilityLabel={progressText} />
      <Row gap="sm" justify="space-between" wrap>
        <Text aria-hidden variant="caption" color="textMuted" tabular>
          {progressText}
        </Text>
        {(status === "saving" || status === "saved") && (
          <Text variant="caption" color="textMuted">
            {t(`visit.draft.${status}`)}
          </Text>
        )}
      </Row>
    </Column>
  );
}
