import type { CaptureInput, FormField, SurveyResponseInput } from "@/api/generated";
import {
  type Answers,
  collectPhotoUrls,
  removeBlankAnswers,
  validateAnswers,
} from "@/features/answers/answerRules";
import { toTimestamp } from "@/lib/dates";

import { type ApiContext, createRouter } from "../context";
import { ApiError } from "../errors";
import { paginateItems } from "../pagination";
import { createRecordOnce } from "../records";
import { filterByQuery, filterRecords, getRow, getVisibleRecord } from "../scoping";
import { getCurrentTimeMs, type State } from "../state";
import { publishEvent } from "../team";
import { getOwnVisit, listCurrentSubmissions, requireOpenVisit, type Submission } from "../visits";
import { getFormVersion, getSurveyVersion } from "./forms";

/** Returns `answers` as they are stored, without blanks. */
function requireValidAnswers(fields: FormField[], answers: Answers): Answers {
  const problems = validateAnswers(fields, answers);
  if (Object.keys(problems).length > 0) {
    throw new ApiError(422, "invalid_answers", JSON.stringify(problems), { fields: problems });
  }
  return removeBlankAnswers(answers);
}

/** Supersedes the visit's earlier rows among `sameDefinitionRows`, and returns the shared fields. */
function attachToVisit(
  context: ApiContext,
  input: CaptureInput | SurveyResponseInput,
  sameDefinitionRows: Submission[],
): Pick<Submission, "userId" | "createdAt" | "serverAt" | "current"> {
  const visit = getOwnVisit(context, input.visitId, "visitId");
  const createdAt = toTimestamp(input.createdAt);
  // A save made during the visit is accepted however late it arrives.
  const closedAt = visit.checkOutAt ?? visit.cancelledAt;
  if (closedAt && createdAt > closedAt) requireOpenVisit(visit);

  const saves = sameDefinitionRows.filter((row) => row.visitId === visit.id);
  const current = saves.every((save) => save.createdAt <= createdAt);
  if (current) for (const save of saves) save.current = false;
  const serverAt = toTimestamp(getCurrentTimeMs(context.var.state));
  return { userId: visit.userId, createdAt, serverAt, current };
}

function applySubmissionChange(state: State, { visitId, userId }: Submission): void {
  const visit = getRow(state.visits, visitId);
  const captures = listCurrentSubmissions(state.captures, visit);
  const responses = listCurrentSubmissions(state.responses, visit);
  visit.captureCount = captures.length;
  visit.responseCount = responses.length;
  visit.photoCount = [...captures, ...responses].flatMap((row) => row.photoUrls).length;
  publishEvent(state, { type: "capture", userId, date: visit.date, visitId });
}

function listSubmissions(context: ApiContext, rows: Submission[]): Response {
  const visits = filterRecords(context, context.var.state.visits);
  const currentRows = visits.flatMap((visit) => listCurrentSubmissions(rows, visit));
  return context.json(paginateItems(context, filterByQuery(context, currentRows, ["visitId"])));
}

export const submissionRouter = createRouter();

submissionRouter.get("/captures", (context) =>
  listSubmissions(context, context.var.state.captures),
);

submissionRouter.post("/captures", async (context) => {
  const { state } = context.var;
  const input = await context.req.json<CaptureInput>();
  const { record, status } = createRecordOnce(context, state.captures, input, () => {
    const { fields } = getFormVersion(state, input.formId, input.formVersion);
    const values = requireValidAnswers(fields, input.values);
    const photoUrls = collectPhotoUrls(fields, values);
    const formCaptures = state.captures.filter((row) => row.formId === input.formId);
    return { ...input, ...attachToVisit(context, input, formCaptures), values, photoUrls };
  });
  if (status === 201) applySubmissionChange(state, record);
  return context.json(record, status);
});

submissionRouter.delete("/captures/:id", (context) => {
  const { state } = context.var;
  const capture = getVisibleRecord(context, state.captures, context.req.param("id"));
  const visit = getOwnVisit(context, capture.visitId);
  if (capture.current) {
    requireOpenVisit(visit);
    capture.current = false;
    applySubmissionChange(state, capture);
  }
  return context.body(null, 204);
});

submissionRouter.get("/responses", (context) =>
  listSubmissions(context, context.var.state.responses),
);

submissionRouter.post("/responses", async (context) => {
  const { state } = context.var;
  const input = await context.req.json<SurveyResponseInput>();
  const { record, status } = createRecordOnce(context, state.responses, input, () => {
    const { questions } = getSurveyVersion(state, input.surveyId, input.surveyVersion);
    const answers = requireValidAnswers(questions, input.answers);
    const photoUrls = collectPhotoUrls(questions, answers);
    const surveyResponses = state.responses.filter((row) => row.surveyId === input.surveyId);
    return { ...input, ...attachToVisit(context, input, surveyResponses), answers, photoUrls };
  });
  if (status === 201) applySubmissionChange(state, record);
  return context.json(record, status);
});
