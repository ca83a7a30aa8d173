import { type ReactNode, useCallback } from "react";
import { type KeyboardTypeOptions, Platform, StyleSheet, type TextInput } from "react-native";

import type { FormField } from "@/api/generated";
import { TextField } from "@/components/TextField";
import { MAX_TEXT_LENGTH } from "@/features/answers/answerRules";
import type { AnswerInput } from "@/features/answers/draftValues";
import { SPACING } from "@/theme/metrics";
import { FONT_FAMILY } from "@/theme/typography";

import { useAnswerInput, useFieldList } from "./useAnswerInput";

const MAX_NUMBER_LENGTH = 20;
/** No number pad of iOS has a minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

function selectKeyboardType({ min }: FormField): KeyboardTypeOptions {
  return min !== null && min >= 0 ? "decimal-pad" : SIGNED_NUMBER_KEYBOARD;
}

interface NumberInputProps {
  input: AnswerInput;
  label: string;
  /** The input that the keyboard's Next key focuses. */
  nextInputKey?: string;
}

export function NumberInput({ input, label, nextInputKey }: NumberInputProps): ReactNode {
  const { numberInputs } = useFieldList();
  const { value, error, setValue } = useAnswerInput(input);

  const registerInput = useCallback(
    (textInput: TextInput | null) => {
      if (textInput) numberInputs.set(input.key, textInput);
      else numberInputs.delete(input.key);
    },
    [numberInputs, input.key],
  );

  return (
    <TextField
      ref={registerInput}
      label={label}
      labelHidden
      value={typeof value === "string" ? value : ""}
      onChangeText={setValue}
      invalid={Boolean(error)}
      keyboardType={selectKeyboardType(input.field)}
      autoCorrect={false}
      maxLength={MAX_NUMBER_LENGTH}
      enterKeyHint={nextInputKey ? "next" : "done"}
      submitBehavior={nextInputKey ? "submit" : "blurAndSubmit"}
      onSubmitEditing={() => nextInputKey && numberInputs.get(nextInputKey)?.focus()}
      style={input.productId !== null && styles.productValue}
    />
  );
}

export function FreeTextInput({ input }: { input: AnswerInput }): ReactNode {
  const { value, error, setValue } = useAnswerInput(input);
  return (
    <TextField
      label={input.field.label}
      labelHidden
      multiline
      value={typeof value === "string" ? value : ""}
      onChangeText={setValue}
      invalid={Boolean(error)}
      maxLength={MAX_TEXT_LENGTH}
    />
  );
}

const styles = StyleSheet.create({
  productValue: {
    paddingHorizontal: SPACING.xs,
    fontFamily: FONT_FAMILY.semibold,
    textAlign: "center",
  },
});
