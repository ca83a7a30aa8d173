import { createContext } from "react";
import type { TextInput } from "react-native";
import { useStore } from "zustand";

import type { AnswerEditor } from "@/features/answers/AnswerEditor";
import type { AnswerInput } from "@/features/answers/draftValues";
import { describeProblem, describeThousandsSeparator } from "@/features/answers/fieldTexts";
import { useFormatter } from "@/features/session/useSession";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { useTranslation } from "@/locales/useTranslation";
import type { DraftValue } from "@/storage/DraftStorage";

/** `cards` draws each field of a form as a card. `question` gives one field the whole screen. */
export type FieldLayout = "cards" | "question";

interface FieldListContextValue {
  editor: AnswerEditor;
  layout: FieldLayout;
  /** The mounted number inputs by input key, for the keyboard's Next key. */
  numberInputs: Map<string, TextInput>;
}

export const FieldListContext = createContext<FieldListContextValue | null>(null);

export function useFieldList(): FieldListContextValue {
  return useRequiredContext(FieldListContext, "FieldListContext");
}

interface InputState {
  value: DraftValue;
  error: string | undefined;
  setValue: (value: DraftValue) => void;
}

/** Subscribes to one input, so that a keystroke renders no other. */
export function useAnswerInput({ key, field }: AnswerInput): InputState {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { editor } = useFieldList();
  const value = useStore(editor.state, (state) => state.values[key] ?? null);
  const problem = useStore(editor.state, (state) => state.problems[key]);

  function describeError(): string | undefined {
    if (problem === "thousands_separator") return describeThousandsSeparator(String(value), t);
    return problem && describeProblem(problem, field, t, formatter);
  }

  return {
    value,
    error: describeError(),
    setValue: (newValue) => editor.setValue(key, newValue),
  };
}
