import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Api } from "@/api/generated";
import { fetchAllPages } from "@/api/pagination";
import { useApi } from "@/features/session/useSession";

import type { SourceFilter } from "./reportFilters";

/** A form or a survey. */
export interface AnswerSource {
  kind: "form" | "survey";
  id: string;
  name: string;
  active: boolean;
}

export interface SourceSelection {
  query: UseQueryResult<AnswerSource[]>;
  sources: AnswerSource[];
  /** Undefined until `sources` has loaded, and when it is empty. */
  source: AnswerSource | undefined;
}

/** Deactivated sources keep their answers, so they are listed too, after the active ones. */
async function fetchAnswerSources(api: Api): Promise<AnswerSource[]> {
  const [forms, surveys] = await Promise.all([
    fetchAllPages((query) => api.listForms({ query })),
    fetchAllPages((query) => api.listSurveys({ query })),
  ]);
  const sources: AnswerSource[] = [
    ...forms.map(({ id, name, active }) => ({ kind: "form" as const, id, name, active })),
    ...surveys.map(({ id, title, active }) => ({
      kind: "survey" as const,
      id,
      name: title,
      active,
    })),
  ];
  return [...sources.filter(({ active }) => active), ...sources.filter(({ active }) => !active)];
}

/** Loads every form and survey, and selects the one with `sourceId` or else the first. */
export function useAnswerSources(sourceId: string | undefined): SourceSelection {
  const api = useApi();
  const query = useQuery({
    queryKey: ["answerSources"],
    queryFn: () => fetchAnswerSources(api),
  });
  const sources = query.data ?? [];
  return { query, sources, source: sources.find(({ id }) => id === sourceId) ?? sources[0] };
}

export function buildSourceFilter({ kind, id }: AnswerSource): SourceFilter {
  return kind === "form" ? { formId: id } : { surveyId: id };
}
