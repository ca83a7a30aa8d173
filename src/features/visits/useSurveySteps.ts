import { useMemo, useState } from "react";

import type { FormField } from "@/api/generated";
import { findInputProblems } from "@/features/answers/draftValues";

import type { DraftManager } from "./DraftManager";
import type { VisitTask } from "./visitTasks";

interface SurveySteps {
  questionIndex: number;
  questionCount: number;
  /** The current question, as a list of one field. */
  visibleFields: FormField[];
  showPreviousQuestion: () => void;
  /** Stays on the current question while its answer is invalid. */
  showNextQuestion: () => void;
}

/** A draft resumes at its first blank or invalid question. A saved response opens at the start. */
function findStartIndex(
  { submission, draft: { fields, values } }: VisitTask,
  thousandsSeparator: string,
): number {
  if (submission) return 0;
  const index = fields.findIndex((field) => {
    const problems = findInputProblems(
      [{ ...field, requiredField: true }],
      values,
      thousandsSeparator,
    );
    return Object.keys(problems).length > 0;
  });
  return index < 0 ? fields.length - 1 : index;
}

export function useSurveySteps({ task, editor }: DraftManager): SurveySteps {
  const { fields } = task.draft;
  const [questionIndex, setQuestionIndex] = useState(() =>
    findStartIndex(task, editor.thousandsSeparator),
  );
  const visibleFields = useMemo(
    () => fields.slice(questionIndex, questionIndex + 1),
    [fields, questionIndex],
  );
  return {
    questionIndex,
    questionCount: fields.length,
    visibleFields,
    showPreviousQuestion: () => setQuestionIndex(questionIndex - 1),
    showNextQuestion() {
      if (editor.validateFields(visibleFields)) setQuestionIndex(questionIndex + 1);
    },
  };
}
