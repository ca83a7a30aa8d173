import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook, useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "text",
  link: "accent",
  danger: "danger",
  inversePrimary: "surfaceInverse",
  inverseSecondary: "onInverse",
} satisfies Record<string, ColorToken>;

interface Props {
  label: string;
  onPress: () => unknown;
  /** The `inverse` variants are for a `surfaceInverse` card. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  compact?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  fill,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!busy && icon && <Icon icon={icon} size={18} color={labelColor} />}
      <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  link: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.dangerSoft },
  inversePrimary: { backgroundColor: colors.onInverse },
  inverseSecondary: { backgroundColor: colors.surfaceInverseRaised },
}));
