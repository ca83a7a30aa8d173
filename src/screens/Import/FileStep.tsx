import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";

import type { ImportResourceType } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Column } from "@/components/Layout";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { MAX_FILE_MEGABYTES } from "@/features/imports/fileErrors";
import type { ImportFlow } from "@/features/imports/useImportFlow";
import { useTemplateSharing } from "@/features/imports/useTemplateSharing";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { StepScreen } from "./StepScreen";
import { UploadErrorBanner } from "./UploadErrorBanner";

/** Schedules refer to stores and users, so they come last. */
export const RESOURCE_TYPES: ImportResourceType[] = ["stores", "products", "users", "schedules"];

export function FileStep({ flow }: { flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const { resourceType } = flow;
  const upload = useAsyncAction(flow.pickFile);
  const sharing = useTemplateSharing(resourceType);
  const footer = (
    <>
      <UploadErrorBanner error={upload.error} />
      <Button
        icon={FileUp}
        label={t(upload.pending ? "imports.file.reading" : "imports.file.choose")}
        busy={upload.pending}
        onPress={upload.run}
      />
    </>
  );

  return (
    <StepScreen step="file" resourceType={resourceType} footer={footer}>
      <ScrollContent>
        <Section title={t("imports.file.resourceType")}>
          <Column role="radiogroup" gap="sm">
            {RESOURCE_TYPES.map((type) => (
              <ChoiceRow
                key={type}
                role="radio"
                outlined
                label={t(`manage.catalogues.${type}`)}
                description={t(`imports.resources.${type}.columns`)}
                checked={type === resourceType}
                onPress={() => flow.setResourceType(type)}
              />
            ))}
          </Column>
        </Section>
        <Section title={t("imports.file.preparation")}>
          <Card>
            <Text color="textSecondary">{t(`imports.resources.${resourceType}.guide`)}</Text>
            <Text variant="caption" color="textMuted">
              {t("imports.file.formats", { limit: MAX_FILE_MEGABYTES })}
            </Text>
            <ErrorBanner error={sharing.error} title={t("imports.file.templateFailed")} />
            <Button
              variant="secondary"
              icon={Download}
              label={t("imports.file.template")}
              busy={sharing.pending}
              onPress={sharing.run}
            />
          </Card>
        </Section>
      </ScrollContent>
    </StepScreen>
  );
}
