import type { ReactNode } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from "react-hook-form";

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
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
