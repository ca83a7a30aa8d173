import { createStore, type StoreApi } from "zustand";

import type { FormField } from "@/api/generated";
import type { DraftValue, DraftValues } from "@/storage/DraftStorage";

import { findInputProblems, type InputProblem } from "./draftValues";

interface EditorState {
  values: DraftValues;
  /** By input key. Changing a value clears its problem until the next validation. */
  problems: Record<string, InputProblem | undefined>;
  /** Increases with each failed validation, so that a repeated one reveals its problem again. */
  failureCount: number;
}

/**
 * The answers being entered. They are held outside React, because a virtualised list unmounts
 * inputs that must still be validated, and so that each input can subscribe to its own value.
 */
export class AnswerEditor {
  readonly state: StoreApi<EditorState>;

  constructor(
    readonly thousandsSeparator: string,
    values: DraftValues = {},
  ) {
    this.state = createStore<EditorState>(() => ({ values, problems: {}, failureCount: 0 }));
  }

  get values(): DraftValues {
    return this.state.getState().values;
  }

  setValue(inputKey: string, value: DraftValue): void {
    this.state.setState(({ values, problems }) => ({
      values: { ...values, [inputKey]: value },
      problems: { ...problems, [inputKey]: undefined },
    }));
  }

  clearValues(): void {
    this.state.setState({ values: {}, problems: {} });
  }

  /** Shows the problems of `fields`, and returns whether there are none. */
  validateFields(fields: FormField[]): boolean {
    const problems = findInputProblems(fields, this.values, this.thousandsSeparator);
    if (Object.keys(problems).length === 0) return true;
    this.state.setState(({ failureCount }) => ({ problems, failureCount: failureCount + 1 }));
    return false;
  }
}
