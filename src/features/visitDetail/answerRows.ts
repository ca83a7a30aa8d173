import type { Answer, FormField, Product, VisitDetail } from "@/api/generated";
import { type Answers, isProductMap } from "@/features/answers/answerRules";

type RowContent =
  | { kind: "field"; field: FormField; answer: Answer }
  /** The label of a product list, followed by one `product` row for each of its products. */
  | { kind: "productList"; field: FormField }
  | { kind: "product"; product: Product | undefined; answer: Answer };

export type AnswerRow = RowContent & { key: string; sectionTitle: string };

interface Submission {
  id: string;
  title: string;
  fields: FormField[];
  answers: Answers;
}

function listSubmissions({ captures, responses }: VisitDetail): Submission[] {
  return [
    ...captures.map(({ id, formName, fields, values }) => ({
      id,
      title: formName,
      fields,
      answers: values,
    })),
    ...responses.map(({ id, surveyTitle, questions, answers }) => ({
      id,
      title: surveyTitle,
      fields: questions,
      answers,
    })),
  ];
}

export function listProductIds(visit: VisitDetail): string[] {
  const fields = listSubmissions(visit).flatMap((submission) => submission.fields);
  return [...new Set(fields.flatMap((field) => field.productIds))];
}

function buildFieldRows(
  field: FormField,
  answer: Answer,
  productById: Map<string, Product>,
): RowContent[] {
  if (field.type !== "product_list" || !isProductMap(answer)) {
    return [{ kind: "field", field, answer }];
  }
  const productRows = field.productIds.map((productId): RowContent => ({
    kind: "product",
    product: productById.get(productId),
    answer: answer[productId] ?? null,
  }));
  return [{ kind: "productList", field }, ...productRows];
}

/** Lists every question of the versions that were answered, including those left blank. */
export function buildAnswerRows(
  visit: VisitDetail,
  productById: Map<string, Product>,
): AnswerRow[] {
  return listSubmissions(visit).flatMap(({ id, title, fields, answers }) =>
    fields
      .flatMap((field) => buildFieldRows(field, answers[field.key] ?? null, productById))
      .map((row, index) => ({ ...row, key: `${id}/${index}`, sectionTitle: title })),
  );
}
