import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ComponentType, createContext, type ReactNode, type Ref, use } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { MAX_FONT_SCALE, TEXT_STYLES } from "@/theme/typography";
import { createStyleHook, useTheme } from "@/theme/useTheme";

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** True inside a bottom sheet, which avoids the keyboard only for its own input component. */
export const InsideSheetContext = createContext(false);

/** The unframed input inside `TextField` and `SearchField`. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Input = (
    use(InsideSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The surrounding frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
