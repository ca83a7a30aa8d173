import type { GetAnswerReportData, ListAnswersData } from "@/api/generated";
import type { PageQuery } from "@/api/pagination";

/** A `chain` of "" selects the stores without a chain. */
export type AnswerFilter = GetAnswerReportData["query"];
export type VisitFilter = Pick<AnswerFilter, "startDate" | "endDate" | "userId" | "chain">;
export type StoreFilter = Pick<AnswerFilter, "chain" | "storeId">;
/** Identifies either a form or a survey. */
export type SourceFilter = Pick<AnswerFilter, "formId" | "surveyId">;
/** Selects the answers behind one figure of the results. */
export type AnswerSelection = Omit<ListAnswersData["query"], keyof PageQuery>;
