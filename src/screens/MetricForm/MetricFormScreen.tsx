import { useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { StackHeader } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import type { DraftManager } from "@/features/visits/DraftManager";
import { useDraftActions, useDraftManager } from "@/features/visits/useDraft";
import { useTranslation } from "@/locales/useTranslation";
import { DraftErrorBanner, DraftFields, DraftUnavailableScreen } from "@/screens/shared/DraftParts";

import { FormProgress } from "./FormProgress";

export function MetricFormScreen(): ReactNode {
  const { visitId, formId } = useLocalSearchParams<{ visitId: string; formId: string }>();
  const manager = useDraftManager(visitId, formId);
  return manager ? <MetricForm manager={manager} /> : <DraftUnavailableScreen />;
}

function MetricForm({ manager }: { manager: DraftManager }): ReactNode {
  const { t } = useTranslation();
  const { submitAnswers, deleteCapture } = useDraftActions(manager);
  const { title, submission, draft } = manager.task;

  const deleteButton = submission && (
    <IconButton
      icon={Trash}
      color="danger"
      accessibilityLabel={t("visit.form.delete")}
      disabled={submitAnswers.pending}
      onPress={deleteCapture.run}
    />
  );

  return (
    <Screen
      header={<StackHeader title={title} trailing={deleteButton} />}
      toolbar={<FormProgress manager={manager} />}
      footer={
        <>
          <DraftErrorBanner manager={manager} error={submitAnswers.error ?? deleteCapture.error} />
          <Button
            label={t("common.save")}
            busy={submitAnswers.pending}
            disabled={deleteCapture.pending}
            onPress={submitAnswers.run}
          />
        </>
      }
    >
      <DraftFields manager={manager} fields={draft.fields} />
    </Screen>
  );
}
