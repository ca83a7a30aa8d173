import { findThousandsSeparator, parseDecimal } from "@/lib/text";
import type { Translate } from "@/locales/translator";

import { type FieldDraft, hasLimits, hasOptions, toFormField } from "./fieldDrafts";

/** The server's limits. */
export const FIELD_LIMITS = {
  fieldCount: 200,
  labelLength: 500,
  optionCount: 200,
  productCount: 500,
};

export interface FieldProblem {
  /** The input that shows the problem. */
  path: "label" | "min" | "max" | "productIds" | `options.${number}.text`;
  code:
    | "missingLabel"
    | "missingOptions"
    | "duplicateOption"
    | "invalidLimit"
    | "invertedLimits"
    | "missingProducts"
    | "tooManyProducts";
}

function findOptionProblems({ options }: FieldDraft): FieldProblem[] {
  const texts = options.map(({ text }) => text.trim());
  if (texts.every((text) => text === ""))
    return [{ path: "options.0.text", code: "missingOptions" }];
  return texts.flatMap((text, index): FieldProblem[] =>
    text !== "" && texts.indexOf(text) < index
      ? [{ path: `options.${index}.text`, code: "duplicateOption" }]
      : [],
  );
}

function isValidLimit(text: string): boolean {
  return text === "" || (parseDecimal(text) !== null && findThousandsSeparator(text) === null);
}

function findLimitProblems(draft: FieldDraft): FieldProblem[] {
  const invalidPaths = (["min", "max"] as const).filter(
    (path) => !isValidLimit(draft[path].trim()),
  );
  if (invalidPaths.length > 0) return invalidPaths.map((path) => ({ path, code: "invalidLimit" }));
  const { min, max } = toFormField(draft);
  return min !== null && max !== null && min > max ? [{ path: "max", code: "invertedLimits" }] : [];
}

function findProductProblems({ productIds }: FieldDraft): FieldProblem[] {
  if (productIds.length === 0) return [{ path: "productIds", code: "missingProducts" }];
  if (productIds.length <= FIELD_LIMITS.productCount) return [];
  return [{ path: "productIds", code: "tooManyProducts" }];
}

export function findFieldProblems(draft: FieldDraft): FieldProblem[] {
  const problems: FieldProblem[] = [];
  if (draft.label.trim() === "") problems.push({ path: "label", code: "missingLabel" });
  if (hasOptions(draft)) problems.push(...findOptionProblems(draft));
  if (draft.type === "product_list") problems.push(...findProductProblems(draft));
  if (hasLimits(draft)) problems.push(...findLimitProblems(draft));
  return problems;
}

export function isValidField(draft: FieldDraft): boolean {
  return findFieldProblems(draft).length === 0;
}

/** Explains the draft's first problem, or its first problem at `path`. */
export function describeFieldProblem(
  draft: FieldDraft,
  t: Translate,
  path?: FieldProblem["path"],
): string | undefined {
  const problem = findFieldProblems(draft).find((candidate) => !path || candidate.path === path);
  return problem && t(`formBuilder.problems.${problem.code}`, FIELD_LIMITS);
}

/** Returns the react-hook-form `rules` of the input at `path`. */
export function buildDraftRules(
  path: FieldProblem["path"],
  t: Translate,
): { validate: (value: unknown, draft: FieldDraft) => string | undefined } {
  return { validate: (_value, draft) => describeFieldProblem(draft, t, path) };
}
