import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { openCatalogue, openEditor } from "@/features/catalogue/navigation";
import {
  SETUP_STEPS,
  type SetupProgress,
  type SetupStep,
} from "@/features/organisation/setupProgress";
import { useTranslation } from "@/locales/useTranslation";

function openStep(step: SetupStep): void {
  // Stores usually come from a spreadsheet, and their list offers both Import and Add.
  if (step === "stores") openCatalogue(step);
  else openEditor(step);
}

export function SetupCard({ completedCount, nextStep }: SetupProgress): ReactNode {
  const { t } = useTranslation();
  const totalCount = SETUP_STEPS.length;
  return (
    <Card variant="inverse">
      <Row gap="md">
        <Column fill>
          <Text role="heading" variant="subheading" color="onInverse">
            {t("manage.setup.title")}
          </Text>
        </Column>
        <Text variant="caption" color="onInverseMuted">
          {t("manage.setup.progress", { completedCount, totalCount })}
        </Text>
      </Row>
      <ProgressBar
        fraction={completedCount / totalCount}
        accessibilityLabel={t("manage.setup.title")}
        color="liveIndicator"
        trackColor="surfaceInverseRaised"
      />
      <Row gap="md">
        <Column fill>
          <Text color="onInverseMuted">{t(`manage.setup.${nextStep}.prompt`)}</Text>
        </Column>
        <Button
          variant="inversePrimary"
          compact
          label={t(`manage.setup.${nextStep}.action`)}
          onPress={() => openStep(nextStep)}
        />
      </Row>
    </Card>
  );
}
