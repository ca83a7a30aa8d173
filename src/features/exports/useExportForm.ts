import { useState } from "react";

import type { ExportFormat, ExportJob } from "@/api/generated";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import {
  buildSourceFilter,
  type SourceSelection,
  useAnswerSources,
} from "@/features/reports/answerSources";
import type { ReportScreenParams } from "@/features/reports/navigation";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { removeUnsupportedFilters } from "./exportInput";

export type ExportOptions = ReportScreenParams["export"] & { format: ExportFormat };

export interface ExportForm {
  options: ExportOptions;
  updateOptions: (changes: Partial<ExportOptions>) => void;
  sourceSelection: SourceSelection;
  /** Starts a job with the current options. */
  creation: AsyncAction<void>;
  job: ExportJob | null;
  dismissJob: () => void;
}

export function useExportForm(initialOptions: ExportOptions): ExportForm {
  const api = useApi();
  const { language } = useTranslation();
  const [options, setOptions] = useState(initialOptions);
  const [job, setJob] = useState<ExportJob | null>(null);
  const { sourceId, ...input } = options;
  const sourceSelection = useAnswerSources(sourceId);

  const creation = useAsyncAction(async () => {
    setJob(null);
    const sourceFilter = sourceSelection.source && buildSourceFilter(sourceSelection.source);
    const body = removeUnsupportedFilters({ ...input, ...sourceFilter, language });
    setJob((await api.createExport({ body })).data);
  });

  function updateOptions(changes: Partial<ExportOptions>): void {
    if (creation.error) creation.clearError();
    setOptions({ ...options, ...changes });
  }

  return { options, updateOptions, sourceSelection, creation, job, dismissJob: () => setJob(null) };
}
