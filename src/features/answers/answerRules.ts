import type { Answer, FormField } from "@/api/generated";
import { isMediaUrl } from "@/lib/mediaUrl";

export const MAX_PHOTO_COUNT = 5;
export const MAX_TEXT_LENGTH = 5000;
/** Spreadsheets keep 15 significant digits. */
const MAX_NUMBER_MAGNITUDE = 999_999_999_999_999;

export type Answers = Record<string, Answer>;

export type AnswerProblem =
  | "required"
  | "invalid_type"
  | "below_min"
  | "above_max"
  | "number_too_large"
  | "unknown_option"
  | "duplicate_item"
  | "too_many_photos"
  | "unknown_product"
  | "missing_product"
  | "unknown_field";

/** True for the value of a product list, which maps product ids to their values. */
export function isProductMap<Value>(
  value: Value,
): value is Exclude<Extract<Value, object>, unknown[]> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function removeBlankProducts(answer: Answer): Answer {
  if (!isProductMap(answer)) return answer;
  return Object.fromEntries(Object.entries(answer).filter(([, value]) => value !== null));
}

function isBlank(answer: Answer): boolean {
  if (answer === null) return true;
  if (typeof answer === "string") return answer.trim() === "";
  return typeof answer === "object" && Object.keys(answer).length === 0;
}

/** Drops null, whitespace and empty collections. 0 and false are not blank. */
export function removeBlankAnswers(answers: Answers): Answers {
  return Object.fromEntries(
    Object.entries(answers)
      .map(([key, answer]) => [key, removeBlankProducts(answer)] as const)
      .filter(([, answer]) => !isBlank(answer)),
  );
}

function checkType(answer: Answer, expectedType: "string" | "boolean"): AnswerProblem | null {
  return typeof answer === expectedType ? null : "invalid_type";
}

function checkNumber({ min, max }: FormField, answer: Answer): AnswerProblem | null {
  if (typeof answer !== "number") return "invalid_type";
  if (min !== null && answer < min) return "below_min";
  if (max !== null && answer > max) return "above_max";
  return Math.abs(answer) > MAX_NUMBER_MAGNITUDE ? "number_too_large" : null;
}

function checkDuplicates(items: string[]): AnswerProblem | null {
  return new Set(items).size < items.length ? "duplicate_item" : null;
}

function checkOptions({ options }: FormField, answer: Answer): AnswerProblem | null {
  if (!Array.isArray(answer)) return "invalid_type";
  if (!answer.every((option) => options.includes(option))) return "unknown_option";
  return checkDuplicates(answer);
}

function checkPhotos(answer: Answer): AnswerProblem | null {
  if (!Array.isArray(answer) || !answer.every(isMediaUrl)) return "invalid_type";
  return answer.length > MAX_PHOTO_COUNT ? "too_many_photos" : checkDuplicates(answer);
}

function checkProducts(field: FormField, answer: Answer): AnswerProblem | null {
  if (!isProductMap(answer)) return "invalid_type";
  const productIds = new Set(field.productIds);
  if (!Object.keys(answer).every((id) => productIds.has(id))) return "unknown_product";

  const values = Object.values(answer);
  for (const value of values) {
    const problem = checkAnswer(toProductValueField(field), value);
    if (problem) return problem;
  }
  return field.requiredField && values.length < productIds.size ? "missing_product" : null;
}

/** Returns the definition that each single value of a product list must satisfy. */
export function toProductValueField(field: FormField): FormField {
  return { ...field, type: field.productValueType };
}

/** Returns the first problem of `answer`, which must be null if it is blank. */
export function checkAnswer(field: FormField, answer: Answer): AnswerProblem | null {
  if (answer === null) return field.requiredField ? "required" : null;
  switch (field.type) {
    case "number":
      return checkNumber(field, answer);
    case "text":
      return checkType(answer, "string");
    case "yes_no":
      return checkType(answer, "boolean");
    case "single_choice":
      return checkType(answer, "string") ?? checkOptions(field, [String(answer)]);
    case "multiple_choice":
      return checkOptions(field, answer);
    case "photo":
      return checkPhotos(answer);
    case "product_list":
      return checkProducts(field, answer);
  }
}

/** Returns the first problem of each key. `contracts/field-validation.json` keeps the server equal. */
export function validateAnswers(
  fields: FormField[],
  answers: Answers,
): Record<string, AnswerProblem> {
  const uncheckedAnswers = new Map(Object.entries(removeBlankAnswers(answers)));
  const problems: Record<string, AnswerProblem> = {};
  for (const field of fields) {
    const problem = checkAnswer(field, uncheckedAnswers.get(field.key) ?? null);
    if (problem) problems[field.key] = problem;
    uncheckedAnswers.delete(field.key);
  }
  for (const key of uncheckedAnswers.keys()) problems[key] = "unknown_field";
  return problems;
}

export function collectPhotoUrls(fields: FormField[], answers: Answers): string[] {
  return fields.flatMap(({ key, type }) =>
    type === "photo" && Array.isArray(answers[key]) ? answers[key] : [],
  );
}
