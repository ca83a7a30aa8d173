import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { ReorderableList } from "@/components/ReorderableList/ReorderableList";
import type { RowAction } from "@/components/ReorderableList/RowActionSheet";
import { Text } from "@/components/Text";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { FIELD_LIMITS } from "@/features/formBuilder/fieldProblems";
import { type BuilderCatalogue, useFieldDrafts } from "@/features/formBuilder/useFieldDrafts";
import { useTranslation } from "@/locales/useTranslation";

import { FieldListHeading } from "./FieldListHeading";
import { FieldRow } from "./FieldRow";
import { FieldSheet } from "./FieldSheet";
import { FieldTypeSheet } from "./FieldTypeSheet";

interface Props {
  catalogue: BuilderCatalogue;
  header: ReactNode;
  footer: ReactNode;
}

export function FieldListEditor({ catalogue, header, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const drafts = useFieldDrafts();
  const { editedField, canAddField } = drafts;
  const [typeSheetOpen, setTypeSheetOpen] = useState(false);

  function getExtraActions(field: FieldDraft): RowAction[] {
    if (!canAddField) return [];
    return [
      {
        label: t("formBuilder.duplicate"),
        icon: Copy,
        onPress: () => drafts.duplicateField(field),
      },
    ];
  }

  const addButton = canAddField ? (
    <Button
      variant="secondary"
      icon={Plus}
      label={t(`formBuilder.${catalogue}.addField`)}
      onPress={() => setTypeSheetOpen(true)}
    />
  ) : (
    <Text variant="caption" color="textMuted" align="center">
      {t("formBuilder.limitReached", FIELD_LIMITS)}
    </Text>
  );

  return (
    <>
      <ReorderableList
        items={drafts.fields}
        getKey={(field) => field.key}
        getName={drafts.getFieldName}
        renderRow={(field) => <FieldRow draft={field} name={drafts.getFieldName(field)} />}
        getExtraActions={getExtraActions}
        onPressItem={drafts.editField}
        onReorder={drafts.setFields}
        onRemove={drafts.removeField}
        header={
          <>
            {header}
            <FieldListHeading catalogue={catalogue} onEditField={drafts.editField} />
          </>
        }
        footer={
          <>
            {addButton}
            {footer}
          </>
        }
      />
      {typeSheetOpen && (
        <FieldTypeSheet onSelect={drafts.editNewField} onClose={() => setTypeSheetOpen(false)} />
      )}
      {editedField && (
        <FieldSheet
          key={editedField.key}
          catalogue={catalogue}
          field={editedField}
          onFinish={drafts.finishEditing}
        />
      )}
    </>
  );
}
