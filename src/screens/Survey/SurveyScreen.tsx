import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { StackHeader } from "@/components/Header";
import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import type { DraftManager } from "@/features/visits/DraftManager";
import { useDraftActions, useDraftManager } from "@/features/visits/useDraft";
import { useSurveySteps } from "@/features/visits/useSurveySteps";
import { useTranslation } from "@/locales/useTranslation";
import { DraftErrorBanner, DraftFields, DraftUnavailableScreen } from "@/screens/shared/DraftParts";

export function SurveyScreen(): ReactNode {
  const { visitId, surveyId } = useLocalSearchParams<{ visitId: string; surveyId: string }>();
  const manager = useDraftManager(visitId, surveyId);
  return manager ? <Survey manager={manager} /> : <DraftUnavailableScreen />;
}

function Survey({ manager }: { manager: DraftManager }): ReactNode {
  const { t } = useTranslation();
  const { submitAnswers } = useDraftActions(manager);
  const steps = useSurveySteps(manager);
  const position = { number: steps.questionIndex + 1, total: steps.questionCount };
  const isLastQuestion = position.number === position.total;

  return (
    <Screen
      header={<StackHeader title={manager.task.title} />}
      toolbar={
        <Row gap="md">
          <Column fill>
            <ProgressBar
              fraction={position.number / position.total}
              accessibilityLabel={t("visit.survey.progress", position)}
            />
          </Column>
          <Text aria-live="polite" variant="caption" color="textMuted" tabular>
            {t("visit.fraction", position)}
          </Text>
        </Row>
      }
      footer={
        <>
          <DraftErrorBanner manager={manager} error={submitAnswers.error} />
          <Row gap="sm">
            {steps.questionIndex > 0 && (
              <Button
                variant="secondary"
                label={t("visit.survey.previous")}
                onPress={steps.showPreviousQuestion}
              />
            )}
            <Button
              fill
              label={t(isLastQuestion ? "common.save" : "visit.survey.next")}
              busy={submitAnswers.pending}
              onPress={isLastQuestion ? submitAnswers.run : steps.showNextQuestion}
            />
          </Row>
        </>
      }
    >
      <DraftFields key={steps.questionIndex} manager={manager} fields={steps.visibleFields} />
    </Screen>
  );
}
