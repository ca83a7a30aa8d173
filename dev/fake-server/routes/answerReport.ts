import type { AnswerItem, AnswerReport, FieldSummary, Form, FormField } from "@/api/generated";

import { computePercent, sortItems, sumNumbers } from "../collections";
import { type ApiContext, createRouter } from "../context";
import { paginateItems } from "../pagination";
import { filterByQuery, filterRecords, getRow } from "../scoping";
import type { State } from "../state";

const SAMPLE_COUNT = 5;

type AnswerValue = AnswerItem["value"];
type SubmissionRow = Omit<AnswerItem, "value"> & { answers: Record<string, unknown> };

/** Returns the current version of the requested form or survey. */
function getDefinition(context: ApiContext): Pick<Form, "name" | "fields" | "version"> {
  const { forms, surveys } = context.var.state;
  const { formId, surveyId = "" } = context.req.query();
  if (formId) return getRow(forms, formId, "formId");
  const { title, questions, version } = getRow(surveys, surveyId, "surveyId");
  return { name: title, fields: questions, version };
}

/** Returns the requested submissions of completed visits, newest first. */
function listSubmissionRows(context: ApiContext): SubmissionRow[] {
  const { visits, captures, responses } = context.var.state;
  const { formId, surveyId } = context.req.query();
  const visitById = new Map(filterRecords(context, visits).map((visit) => [visit.id, visit]));
  const submissions = formId
    ? captures
        .filter((row) => row.formId === formId)
        .map((row) => ({ ...row, answers: row.values }))
    : responses.filter((row) => row.surveyId === surveyId);
  const rows = submissions.flatMap(({ id, visitId, createdAt, current, answers }) => {
    const visit = visitById.get(visitId);
    if (!current || visit?.status !== "completed") return [];
    const { date, userId, userName, storeId, storeName, storeChain: chain } = visit;
    return { id, visitId, createdAt, answers, date, userId, userName, storeId, storeName, chain };
  });
  const matchingRows = filterByQuery(context, rows, ["storeId", "chain"]);
  return sortItems(matchingRows, (row) => row.createdAt).reverse();
}

function listAnswers(rows: SubmissionRow[], fieldKey: string): AnswerItem[] {
  return rows
    .filter(({ answers }) => (answers[fieldKey] ?? null) !== null)
    .map(({ answers, ...row }) => ({ ...row, value: answers[fieldKey] as AnswerValue }));
}

function hasOption(value: AnswerValue, option: string): boolean {
  return Array.isArray(value) ? value.includes(option) : value === option;
}

function getProductValue(value: AnswerValue, productId: string): number | boolean | undefined {
  return typeof value === "object" && !Array.isArray(value) ? value[productId] : undefined;
}

function summarizeValues(
  values: unknown[],
): Pick<FieldSummary, "answerCount" | "number" | "yesNo"> {
  const numbers = values.filter((value) => typeof value === "number");
  const yesCount = values.filter((value) => value === true).length;
  const noCount = values.filter((value) => value === false).length;
  const yesPercent = computePercent(yesCount, yesCount + noCount);
  const mean = sumNumbers(numbers) / numbers.length;
  return {
    answerCount: values.filter((value) => value !== undefined).length,
    number:
      numbers.length > 0 ? { mean, min: Math.min(...numbers), max: Math.max(...numbers) } : null,
    yesNo:
      yesPercent === null ? null : { yesCount, noCount, yesPercent, noPercent: 100 - yesPercent },
  };
}

function summarizeField(
  state: State,
  field: FormField,
  answers: AnswerItem[],
): Omit<FieldSummary, "version"> {
  const { key, label, type, productValueType } = field;
  const values = answers.map((answer) => answer.value);
  return {
    ...summarizeValues(values),
    key,
    label,
    type,
    productValueType,
    removed: false,
    options: field.options.map((option) => {
      const count = values.filter((value) => hasOption(value, option)).length;
      return { option, count, percent: computePercent(count, values.length) };
    }),
    products: field.productIds.map((productId) => {
      const { name, imageUrl } = getRow(state.products, productId);
      const productValues = values.map((value) => getProductValue(value, productId));
      return { ...summarizeValues(productValues), productId, name, imageUrl };
    }),
    samples: type === "text" || type === "photo" ? answers.slice(0, SAMPLE_COUNT) : [],
  };
}

export const answerReportRouter = createRouter();

answerReportRouter.get("/", (context) => {
  const { name, fields, version } = getDefinition(context);
  const rows = listSubmissionRows(context);
  return context.json({
    name,
    responseCount: rows.length,
    storeCount: new Set(rows.map((row) => row.storeId)).size,
    fields: fields.map((field) => ({
      ...summarizeField(context.var.state, field, listAnswers(rows, field.key)),
      version,
    })),
  } satisfies AnswerReport);
});

answerReportRouter.get("/responses", (context) => {
  const { fieldKey = "", option, productId, yesNo } = context.req.query();
  const answers = listAnswers(listSubmissionRows(context), fieldKey)
    .filter(({ value }) => option === undefined || hasOption(value, option))
    .flatMap((answer) => {
      const value = productId ? getProductValue(answer.value, productId) : answer.value;
      return value === undefined ? [] : { ...answer, value };
    })
    .filter(({ value }) => yesNo === undefined || String(value) === yesNo);
  return context.json(paginateItems(context, answers));
});
