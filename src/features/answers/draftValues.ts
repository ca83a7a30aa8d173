import type { Answer, FormField } from "@/api/generated";
import { findThousandsSeparator, formatDecimal, parseDecimal } from "@/lib/text";
import type { DraftValue, DraftValues } from "@/storage/DraftStorage";

import {
  type AnswerProblem,
  type Answers,
  checkAnswer,
  isProductMap,
  removeBlankAnswers,
  toProductValueField,
} from "./answerRules";

/** One value that the user enters: a field, or one product of a product list. */
export interface AnswerInput {
  /** The key in `DraftValues`. */
  key: string;
  /** For a product, `type` is that of the product's value. */
  field: FormField;
  productId: string | null;
}

/** Adds the problem that exists only in typed text, and so never reaches the server. */
export type InputProblem = AnswerProblem | "thousands_separator";

interface Progress {
  answeredCount: number;
  totalCount: number;
}

export function buildInput(field: FormField, productId: string | null = null): AnswerInput {
  return productId === null
    ? { key: `field/${field.key}`, field, productId }
    : { key: `product/${field.key}/${productId}`, field: toProductValueField(field), productId };
}

function listInputs(fields: FormField[]): AnswerInput[] {
  return fields.flatMap((field) =>
    field.type === "product_list"
      ? field.productIds.map((productId) => buildInput(field, productId))
      : buildInput(field),
  );
}

/** Returns null for a blank value. Text that is no number stays text, and so fails validation. */
function parseInput({ key, field }: AnswerInput, values: DraftValues): DraftValue | number {
  const value = values[key] ?? null;
  if (Array.isArray(value)) return value.length > 0 ? value : null;
  if (typeof value !== "string") return value;
  const text = value.trim();
  if (text === "") return null;
  return field.type === "number" ? (parseDecimal(text) ?? text) : text;
}

function parseField(field: FormField, values: DraftValues): Answer {
  if (field.type !== "product_list") return parseInput(buildInput(field), values);
  const entries = field.productIds.map((id) => [id, parseInput(buildInput(field, id), values)]);
  return Object.fromEntries(entries);
}

export function toAnswers(fields: FormField[], values: DraftValues): Answers {
  return removeBlankAnswers(
    Object.fromEntries(fields.map((field) => [field.key, parseField(field, values)])),
  );
}

function findInputAnswer({ field, productId }: AnswerInput, answers: Answers): Answer {
  const answer = answers[field.key] ?? null;
  if (productId === null) return answer;
  return isProductMap(answer) ? (answer[productId] ?? null) : null;
}

function toDraftValue(field: FormField, answer: Answer): DraftValue {
  if (field.type === "multiple_choice" && Array.isArray(answer)) {
    return answer.filter((option) => field.options.includes(option));
  }
  const problem = checkAnswer(field, answer);
  if (isProductMap(answer) || problem === "invalid_type" || problem === "unknown_option") {
    return null;
  }
  return typeof answer === "number" ? formatDecimal(answer) : answer;
}

/** `answers` may belong to another version than `fields`. What no input can show is left out. */
export function toDraftValues(fields: FormField[], answers: Answers): DraftValues {
  return Object.fromEntries(
    listInputs(fields).map((input) => [
      input.key,
      toDraftValue(input.field, findInputAnswer(input, answers)),
    ]),
  );
}

function checkInput(
  input: AnswerInput,
  values: DraftValues,
  thousandsSeparator: string,
): InputProblem | null {
  const value = values[input.key];
  const isTypedNumber = input.field.type === "number" && typeof value === "string";
  if (isTypedNumber && findThousandsSeparator(value) === thousandsSeparator) {
    return "thousands_separator";
  }
  return checkAnswer(input.field, parseInput(input, values));
}

/** Returns the problem of each invalid input by its key, in the order of `fields`. */
export function findInputProblems(
  fields: FormField[],
  values: DraftValues,
  thousandsSeparator: string,
): Record<string, InputProblem> {
  const problems: Record<string, InputProblem> = {};
  for (const input of listInputs(fields)) {
    const problem = checkInput(input, values, thousandsSeparator);
    if (problem) problems[input.key] = problem;
  }
  return problems;
}

export function computeProgress(fields: FormField[], values: DraftValues): Progress {
  const inputs = listInputs(fields);
  return {
    answeredCount: inputs.filter((input) => parseInput(input, values) !== null).length,
    totalCount: inputs.length,
  };
}
