import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import type { TextInputProps } from "react-native";

/** Returns the props that make a text field's return key focus the field `nextName`. */
export function buildNextFieldProps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  nextName: FieldPath<Values>,
): Pick<TextInputProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing"> {
  return {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
