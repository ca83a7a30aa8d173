import { type ReactNode, useState } from "react";

import type { ImportField, ImportPreview } from "@/api/generated";
import { FieldError } from "@/components/FieldError";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import { Text } from "@/components/Text";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  field: ImportField;
  preview: ImportPreview;
  column: string | null;
  onChange: (column: string | null) => void;
}

export function MappingRow({ field, preview, column, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const title = t(`imports.fields.${field.name}`);
  const skipLabel = t("imports.columns.skipped");

  function joinSamples(header: string): string {
    return joinDetails(preview.sampleValues[header] ?? []) || t("imports.columns.noSamples");
  }

  function renderSource(): ReactNode {
    if (column === null)
      return field.required && <FieldError message={t("imports.columns.required")} />;
    return (
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        <Text variant="label" color="accent">
          {column}
        </Text>
        {`  ${joinSamples(column)}`}
      </Text>
    );
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={column === null && !field.required ? skipLabel : undefined}
        footer={renderSource()}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <OptionSheet
          title={t("imports.columns.sheetTitle", { field: title })}
          options={[
            ...(field.required ? [] : [{ value: null, label: skipLabel }]),
            ...preview.columns.map((header) => ({
              value: header,
              label: header,
              description: joinSamples(header),
            })),
          ]}
          value={column}
          onSelect={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
