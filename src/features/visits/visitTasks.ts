import { replaceEqualDeep } from "@tanstack/react-query";

import type { Form, FormField, Survey } from "@/api/generated";
import { type Answers, collectPhotoUrls } from "@/features/answers/answerRules";
import { toAnswers, toDraftValues } from "@/features/answers/draftValues";
import type { LocalVisit, WorkerRecords } from "@/features/workerData/workerRecords";
import { toEpochMs } from "@/lib/dates";
import type { Draft } from "@/storage/DraftStorage";

/** What metric forms and surveys have in common. */
interface Definition {
  kind: "form" | "survey";
  id: string;
  title: string;
  version: number;
  fields: FormField[];
}

/** What captures and survey responses have in common. */
export interface Submission {
  id: string;
  version: number;
  answers: Answers;
  createdAt: string;
}

/** A metric form or survey within one visit. */
export interface VisitTask extends Pick<Definition, "kind" | "id" | "title"> {
  /** Whether check-out needs it, which was settled at check-in. */
  required: boolean;
  submission: Submission | undefined;
  /** What opening the task shows. It is in storage only once it has been edited. */
  draft: Draft;
  hasUnsavedChanges: boolean;
}

interface TaskSources extends Pick<WorkerRecords, "captures" | "responses"> {
  forms: Form[];
  surveys: Survey[];
  drafts: Draft[];
}

function areAnswersEqual(first: Answers, second: Answers): boolean {
  return replaceEqualDeep(first, second) === first;
}

/** True when `draft` holds no edit, and another phone has saved newer answers. */
function isSuperseded(
  { submitted, lastSavedAt }: Draft,
  submission: Submission | undefined,
): boolean {
  return submitted && toEpochMs(submission?.createdAt ?? 0) > toEpochMs(lastSavedAt ?? 0);
}

function buildTask(
  visit: LocalVisit,
  { kind, id, title, version, fields }: Definition,
  submission: Submission | undefined,
  drafts: Draft[],
): VisitTask {
  const task = { kind, id, title, submission, required: visit.requiredFormIds.includes(id) };
  const savedAnswers = submission?.answers ?? {};
  const stored = drafts.find(
    (draft) =>
      draft.visitId === visit.id && draft.definitionId === id && !isSuperseded(draft, submission),
  );
  const hasUnsavedChanges =
    stored !== undefined && !areAnswersEqual(toAnswers(stored.fields, stored.values), savedAnswers);

  // Answers keep the version that they were started with. An emptied draft takes the newest.
  if (stored && (submission || hasUnsavedChanges)) {
    return { ...task, draft: stored, hasUnsavedChanges };
  }
  const draft: Draft = {
    visitId: visit.id,
    definitionId: id,
    version,
    fields,
    values: toDraftValues(fields, savedAnswers),
    photoUrls: collectPhotoUrls(fields, savedAnswers),
    lastSavedAt: submission?.createdAt ?? stored?.lastSavedAt ?? null,
    submitted: false,
  };
  return { ...task, draft, hasUnsavedChanges };
}

function isStarted(task: VisitTask): boolean {
  return task.submission !== undefined || task.hasUnsavedChanges;
}

function isSurveyOffered(survey: Survey, { date, storeId }: LocalVisit): boolean {
  const { active, activeFrom, activeTo, storeIds } = survey;
  return active && activeFrom <= date && date <= activeTo && (storeIds?.includes(storeId) ?? true);
}

function listFormTasks(visit: LocalVisit, { forms, captures, drafts }: TaskSources): VisitTask[] {
  return forms.flatMap((form) => {
    const capture = captures.find((row) => row.visitId === visit.id && row.formId === form.id);
    const task = buildTask(
      visit,
      { ...form, kind: "form", title: form.name },
      capture && { ...capture, version: capture.formVersion, answers: capture.values },
      drafts,
    );
    return form.active || task.required || isStarted(task) ? task : [];
  });
}

function listSurveyTasks(
  visit: LocalVisit,
  { surveys, responses, drafts }: TaskSources,
): VisitTask[] {
  return surveys.flatMap((survey) => {
    const response = responses.find(
      (row) => row.visitId === visit.id && row.surveyId === survey.id,
    );
    const task = buildTask(
      visit,
      { ...survey, kind: "survey", fields: survey.questions },
      response && { ...response, version: response.surveyVersion },
      drafts,
    );
    return isSurveyOffered(survey, visit) || isStarted(task) ? task : [];
  });
}

/** Lists required tasks first. One that is required or started stays listed when deactivated. */
export function listVisitTasks(visit: LocalVisit, sources: TaskSources): VisitTask[] {
  const tasks = [...listFormTasks(visit, sources), ...listSurveyTasks(visit, sources)];
  return [...tasks.filter((task) => task.required), ...tasks.filter((task) => !task.required)];
}

/** Returns the tasks that block check-out. */
export function listMissingTasks(tasks: VisitTask[]): VisitTask[] {
  return tasks.filter((task) => task.required && !task.submission);
}
