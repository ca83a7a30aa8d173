import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useImportFlow } from "@/features/imports/useImportFlow";

import { ColumnsStep } from "./ColumnsStep";
import { FileStep, RESOURCE_TYPES } from "./FileStep";
import { JobStep } from "./JobStep";
import { ReviewStep } from "./ReviewStep";

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ resourceType?: string }>();
  const flow = useImportFlow(
    RESOURCE_TYPES.find((type) => type === params.resourceType) ?? "stores",
  );
  const { state } = flow;

  switch (state.step) {
    case "file":
      return <FileStep flow={flow} />;
    case "columns":
      return <ColumnsStep flow={flow} draft={state} />;
    case "review":
      return <ReviewStep flow={flow} draft={state} />;
    case "job":
      return <JobStep startedJob={state.job} onRestart={flow.restartFlow} />;
  }
}
