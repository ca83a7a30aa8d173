import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import type { ColorToken } from "@/theme/colors";
import { RADIUS, SHADOW } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  /** Draws a raised disc, for use over a map. */
  floating?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = "text",
  floating,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, floating && styles.floating]}
    >
      <Icon icon={icon} size={22} color={disabled ? "inputBorder" : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: "center", borderRadius: RADIUS.pill },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
}));
