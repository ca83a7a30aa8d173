import type { ExportInput, ExportReport } from "@/api/generated";

export function supportsChainFilter(report: ExportReport): boolean {
  return report === "visits" || report === "answers";
}

/** The server rejects a filter that does not apply to the report. */
export function removeUnsupportedFilters(input: ExportInput): ExportInput {
  if (input.report === "answers") return input;
  const { chain, storeId, formId, surveyId, ...commonInput } = input;
  return supportsChainFilter(input.report) ? { ...commonInput, chain } : commonInput;
}
