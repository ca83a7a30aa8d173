import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import { SelectField } from "@/components/SelectField";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { buildDraftRules, FIELD_LIMITS } from "@/features/formBuilder/fieldProblems";
import type { BuilderCatalogue } from "@/features/formBuilder/useFieldDrafts";
import { useTranslation } from "@/locales/useTranslation";

import { FieldTypeSheet } from "./FieldTypeSheet";

interface Props {
  catalogue: BuilderCatalogue;
  control: Control<FieldDraft>;
}

export function LabelSection({ catalogue, control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value: type, onChange: setType } = useController({ control, name: "type" }).field;
  const [typeSheetOpen, setTypeSheetOpen] = useState(false);
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        rules={buildDraftRules("label", t)}
        label={t(`formBuilder.${catalogue}.fieldLabel`)}
        placeholder={t(`formBuilder.types.${type}.example`)}
        maxLength={FIELD_LIMITS.labelLength}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <SelectField
        label={t("formBuilder.field.type")}
        valueText={t(`formBuilder.types.${type}.name`)}
        onPress={() => setTypeSheetOpen(true)}
      />
      {typeSheetOpen && (
        <FieldTypeSheet onSelect={setType} onClose={() => setTypeSheetOpen(false)} />
      )}
    </>
  );
}
