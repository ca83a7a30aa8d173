import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { isMappingComplete } from "@/features/imports/columnMapping";
import type { ImportDraft, ImportFlow } from "@/features/imports/useImportFlow";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

import { MappingRow } from "./MappingRow";
import { StepScreen } from "./StepScreen";
import { UploadErrorBanner } from "./UploadErrorBanner";

export function ColumnsStep({ flow, draft }: { flow: ImportFlow; draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { file, preview, mapping } = draft;
  const { totalCount, worksheetName } = preview;
  const review = useAsyncAction(flow.reviewRows);
  const footer = (
    <>
      <UploadErrorBanner error={review.error} />
      <Button
        label={t("imports.columns.continue")}
        busy={review.pending}
        disabled={!isMappingComplete(mapping, preview)}
        onPress={() => review.run(draft)}
      />
    </>
  );

  return (
    <StepScreen step="columns" resourceType={flow.resourceType} footer={footer}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={FileSpreadsheet} tone="success" />}
            title={file.name}
            subtitle={joinDetails([
              t("imports.columns.rowCount", {
                count: totalCount,
                number: formatNumber(totalCount),
              }),
              worksheetName && t("imports.columns.worksheet", { name: worksheetName }),
            ])}
          />
        </ListGroup>
        <Section title={t("imports.columns.hint")}>
          <ListGroup>
            {preview.fields.map((field) => (
              <MappingRow
                key={field.name}
                field={field}
                preview={preview}
                column={mapping[field.name] ?? null}
                onChange={(column) => flow.setColumn(draft, field.name, column)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </StepScreen>
  );
}
