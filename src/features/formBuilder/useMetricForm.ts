import { useForm, type UseFormReturn } from "react-hook-form";

import type { Form } from "@/api/generated";

import { toFieldDraft } from "./fieldDrafts";
import type { BuilderValues } from "./useFieldDrafts";

export interface MetricFormValues extends BuilderValues {
  required: boolean;
}

export function useMetricForm(metricForm: Form | null): UseFormReturn<MetricFormValues> {
  return useForm<MetricFormValues>({
    defaultValues: {
      name: metricForm?.name ?? "",
      required: metricForm?.required ?? false,
      fields: metricForm?.fields.map(toFieldDraft) ?? [],
    },
  });
}
