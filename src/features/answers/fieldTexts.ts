import type { FormField } from "@/api/generated";
import type { Formatter } from "@/locales/formatter";
import type { Translate } from "@/locales/translator";

import { type AnswerProblem, toProductValueField } from "./answerRules";

const MAX_LIMIT_FRACTION_DIGITS = 10;

export function describeRange(
  { min, max }: FormField,
  t: Translate,
  formatter: Formatter,
): string | null {
  const formatLimit = (limit: number): string =>
    formatter.formatNumber(limit, MAX_LIMIT_FRACTION_DIGITS);
  if (min !== null && max !== null) {
    return t("answers.range.between", { min: formatLimit(min), max: formatLimit(max) });
  }
  if (min !== null) return t("answers.range.atLeast", { min: formatLimit(min) });
  return max === null ? null : t("answers.range.atMost", { max: formatLimit(max) });
}

function describeInstruction(field: FormField, t: Translate, formatter: Formatter): string | null {
  switch (field.type) {
    case "number":
      return describeRange(field, t, formatter);
    case "product_list":
      return describeInstruction(toProductValueField(field), t, formatter);
    case "single_choice":
      return t("answers.chooseOne");
    case "multiple_choice":
      return t("answers.chooseAll");
    default:
      return null;
  }
}

/** Returns the line under a field's label, such as "Required · choose all that apply". */
export function describeField(field: FormField, t: Translate, formatter: Formatter): string {
  const requirement = t(field.requiredField ? "common.required" : "common.optional");
  const instruction = describeInstruction(field, t, formatter);
  return instruction ? `${requirement} · ${instruction}` : requirement;
}

export function describeProblem(
  problem: AnswerProblem,
  field: FormField,
  t: Translate,
  formatter: Formatter,
): string {
  const range = describeRange(field, t, formatter);
  if (range && (problem === "below_min" || problem === "above_max")) {
    return t("answers.outOfRange", { range });
  }
  if (field.type === "number" && problem !== "required") return t("answers.invalidNumber");
  const inputType = field.type === "product_list" ? field.productValueType : field.type;
  return t(`answers.required.${inputType}`);
}

/** Shows how to type either meaning of `text`, a number with a thousands separator. */
export function describeThousandsSeparator(text: string, t: Translate): string {
  const digitGroups = text.trim().split(/[.,]/);
  return t("answers.thousandsSeparator", {
    integer: digitGroups.join(""),
    decimal: digitGroups.join(text.includes(",") ? "." : ","),
  });
}
