import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  role: "radio" | "checkbox";
  label: string;
  description?: string;
  /** Shown between the indicator and the label, such as an image. */
  leading?: ReactNode;
  checked: boolean;
  onPress: () => void;
  /** Draws the row as a card of its own. */
  outlined?: boolean;
}

export function ChoiceRow({
  role,
  label,
  description,
  leading,
  checked,
  onPress,
  outlined,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[
        styles.row,
        outlined && styles.outlined,
        outlined && checked && styles.outlinedChecked,
      ]}
    >
      <View style={[styles.indicator, styles[role], checked && styles.indicatorChecked]}>
        {checked && role === "radio" && <View style={styles.radioDot} />}
        {checked && role === "checkbox" && (
          <Icon icon={Check} size={15} color="onAccent" strokeWidth={3} />
        )}
      </View>
      {leading}
      <Column fill>
        <Text variant={outlined ? "bodyStrong" : "body"}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  outlined: {
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  outlinedChecked: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  indicator: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  indicatorChecked: { borderColor: colors.accent, backgroundColor: colors.accent },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: 6 },
  radioDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
}));
