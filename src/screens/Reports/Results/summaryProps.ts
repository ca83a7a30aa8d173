import type { FieldSummary } from "@/api/generated";
import type { ReportScreenParams } from "@/features/reports/navigation";

/** Narrows a field's answers to those behind one of its figures. */
export type FigureParams = Pick<
  ReportScreenParams["answers"],
  "option" | "productId" | "yesNo" | "itemLabel"
>;

export interface SummaryProps {
  field: FieldSummary;
  onOpenAnswers: (figureParams?: FigureParams) => void;
}
