import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";

import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { FieldMessage } from "./FieldMessage";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where adjacent text already names the field. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the frame without an `error`, where the message is shown elsewhere. */
  invalid?: boolean;
  /** A unit, shown after the value. */
  suffix?: string;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  invalid = Boolean(error),
  suffix,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Column style={styles.field}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      <Row style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !revealed}
          // iOS moves a multiline input clear of the keyboard only if it does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            color="textMuted"
            accessibilityLabel={t(revealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </Row>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  frame: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { minHeight: 46, paddingHorizontal: 14 },
  multiline: {
    minHeight: 72,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
  suffix: { paddingRight: 14 },
}));
