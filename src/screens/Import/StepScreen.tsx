import type { ReactNode } from "react";

import type { ImportResourceType } from "@/api/generated";
import { StackHeader } from "@/components/Header";
import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useTranslation } from "@/locales/useTranslation";

const STEPS = ["file", "columns", "review"] as const;

interface Props {
  step: (typeof STEPS)[number];
  resourceType: ImportResourceType;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, resourceType, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressText = t("imports.stepProgress", { number: stepNumber, total: STEPS.length });
  return (
    <Screen
      header={<StackHeader title={t(`imports.resources.${resourceType}.title`)} />}
      toolbar={
        <>
          <Row gap="md">
            <Column fill>
              <Text role="heading" variant="bodyStrong">
                {t(`imports.${step}.title`)}
              </Text>
            </Column>
            <Text variant="caption" color="textMuted">
              {progressText}
            </Text>
          </Row>
          <ProgressBar fraction={stepNumber / STEPS.length} accessibilityLabel={progressText} />
        </>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
