import type { FieldType, FormField } from "@/api/generated";
import { formatDecimal, parseDecimal } from "@/lib/text";

/** A field as the admin has typed it. It keeps the settings of types that it had before. */
export interface FieldDraft extends Omit<FormField, "options" | "min" | "max"> {
  options: { text: string }[];
  min: string;
  max: string;
}

const BLANK_OPTIONS = ["", ""];

export function hasOptions({ type }: FieldDraft): boolean {
  return type === "single_choice" || type === "multiple_choice";
}

export function hasLimits({ type, productValueType }: FieldDraft): boolean {
  return type === "number" || (type === "product_list" && productValueType === "number");
}

export function toFieldDraft(field: FormField): FieldDraft {
  const options = field.options.length > 0 ? field.options : BLANK_OPTIONS;
  return {
    ...field,
    options: options.map((text) => ({ text })),
    min: field.min === null ? "" : formatDecimal(field.min),
    max: field.max === null ? "" : formatDecimal(field.max),
  };
}

/** Reports match a field's answers across versions by `key`, so it never changes afterwards. */
export function createFieldDraft(key: string, type: FieldType): FieldDraft {
  return toFieldDraft({
    key,
    type,
    label: "",
    options: [],
    min: null,
    max: null,
    requiredField: false,
    productIds: [],
    productValueType: "number",
  });
}

/** Drops blank options, and the settings that do not apply to the draft's type. */
export function toFormField(draft: FieldDraft): FormField {
  return {
    ...draft,
    label: draft.label.trim(),
    options: hasOptions(draft) ? draft.options.map(({ text }) => text.trim()).filter(Boolean) : [],
    min: hasLimits(draft) ? parseDecimal(draft.min) : null,
    max: hasLimits(draft) ? parseDecimal(draft.max) : null,
    productIds: draft.type === "product_list" ? draft.productIds : [],
  };
}
