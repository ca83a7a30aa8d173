import { type ReactNode, useImperativeHandle, useRef } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from "react-hook-form";
import type { TextInput } from "react-native";

import { ScrollAnchor } from "./ScrollContent";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Values extends FieldValues> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error" | "ref"
> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, "control" | "name" | "rules">;

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const inputRef = useRef<TextInput>(null);
  const anchorRef = useRef<{ focus(): void }>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      // Focusing reveals at most the input, not the message under it. `fieldState` is not yet
      // rendered at this point, so the state is read from the form.
      if (control?.getFieldState(name).invalid) anchorRef.current?.focus();
    },
  }));

  return (
    <ScrollAnchor ref={anchorRef}>
      <TextField
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        {...textFieldProps}
      />
    </ScrollAnchor>
  );
}
