import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { FieldMessage } from "./FieldMessage";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SelectFieldProps {
  label: string;
  /** The current choice, in words. Without one, `placeholder` is shown. */
  valueText: string | undefined;
  placeholder?: string;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A form field that looks like a `TextField` and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder = "",
  hint,
  error,
  icon = ChevronDown,
  onPress,
}: SelectFieldProps): ReactNode {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <Column style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${text}`}
        accessibilityHint={error ?? hint}
        onPress={() => onPress()}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Column fill>
          <Text color={valueText === undefined ? "textMuted" : "text"} numberOfLines={2}>
            {text}
          </Text>
        </Column>
        <Icon icon={icon} size={18} color="textMuted" />
      </Touchable>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
