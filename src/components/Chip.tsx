import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { RADIUS, SCREEN_MARGIN, SHADOW, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  /** Draws a shadow, for use over a map. */
  floating?: boolean;
  accessibilityLabel?: string;
}

/** A compact filter or shortcut. */
export function Chip({
  label,
  onPress,
  selected,
  leading,
  trailingIcon,
  floating,
  accessibilityLabel = label,
}: Props): ReactNode {
  const styles = useStyles();
  const color = selected ? "accent" : "text";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.shrink}
    >
      <Row gap="sm" style={[styles.chip, selected && styles.selected, floating && styles.floating]}>
        {leading}
        <Text variant="label" color={color} numberOfLines={1} style={styles.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
  floating: { boxShadow: SHADOW.raised },
  shrink: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  barContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
}));
