import { useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";

import type { FieldType } from "@/api/generated";
import { useConfirmation } from "@/components/useConfirmation";
import { useDevice } from "@/device/Device";
import { useTranslation } from "@/locales/useTranslation";

import { createFieldDraft, type FieldDraft } from "./fieldDrafts";
import { FIELD_LIMITS } from "./fieldProblems";

export type BuilderCatalogue = "forms" | "surveys";

/** The values that the editors of metric forms and surveys have in common. */
export interface BuilderValues {
  name: string;
  fields: FieldDraft[];
}

export interface FieldDrafts {
  fields: FieldDraft[];
  setFields: (fields: FieldDraft[]) => void;
  canAddField: boolean;
  getFieldName: (field: FieldDraft) => string;
  /** A new field is not among `fields` until its editing finishes. */
  editedField: FieldDraft | null;
  editField: (field: FieldDraft) => void;
  editNewField: (type: FieldType) => void;
  /** Stores `field`, even an invalid one. Null leaves `fields` unchanged. */
  finishEditing: (field: FieldDraft | null) => void;
  duplicateField: (field: FieldDraft) => void;
  removeField: (field: FieldDraft) => Promise<void>;
}

/** Edits the `fields` of the surrounding `FormProvider`. */
export function useFieldDrafts(): FieldDrafts {
  const { t } = useTranslation();
  const { system } = useDevice();
  const requestConfirmation = useConfirmation();
  const { control, setValue } = useFormContext<BuilderValues>();
  const { isSubmitted } = useFormState({ control });
  const fields = useWatch({ control, name: "fields" });
  const [editedField, setEditedField] = useState<FieldDraft | null>(null);

  function setFields(nextFields: FieldDraft[]): void {
    setValue("fields", nextFields, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function getFieldName(field: FieldDraft): string {
    return field.label.trim() || t("formBuilder.untitled");
  }

  function finishEditing(field: FieldDraft | null): void {
    setEditedField(null);
    if (!field) return;
    const isNew = fields.every(({ key }) => key !== field.key);
    setFields(
      isNew ? [...fields, field] : fields.map((other) => (other.key === field.key ? field : other)),
    );
  }

  function duplicateField(field: FieldDraft): void {
    const label = t("formBuilder.copyLabel", { label: getFieldName(field) });
    const copy = {
      ...field,
      key: system.createUuid(),
      label: label.slice(0, FIELD_LIMITS.labelLength),
    };
    setFields(fields.flatMap((other) => (other.key === field.key ? [other, copy] : other)));
  }

  async function removeField(field: FieldDraft): Promise<void> {
    const confirmed = await requestConfirmation({
      title: t("formBuilder.removal.question", { name: getFieldName(field) }),
      message: t("formBuilder.removal.message"),
      confirmLabel: t("common.reorder.remove"),
      destructive: true,
    });
    if (confirmed) setFields(fields.filter(({ key }) => key !== field.key));
  }

  return {
    fields,
    setFields,
    canAddField: fields.length < FIELD_LIMITS.fieldCount,
    getFieldName,
    editedField,
    editField: setEditedField,
    editNewField: (type) => setEditedField(createFieldDraft(system.createUuid(), type)),
    finishEditing,
    duplicateField,
    removeField,
  };
}
