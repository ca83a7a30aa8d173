import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { AttendanceDateTotals } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useFormatter } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";
import { applyOpacity } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

const MAX_BAR_HEIGHT = { column: 64, calendar: 26 };
const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = 16;

interface Props {
  day: AttendanceDateTotals;
  /** The height relative to the tallest bar, from 0 to 1. */
  fraction: number;
  /** A column is labelled with its hours, and a calendar cell with its day of the month. */
  variant: keyof typeof MAX_BAR_HEIGHT;
  /** Undefined when no day of the chart is selected. */
  selected: boolean | undefined;
  disabled: boolean;
  onPress: () => void;
}

function BarLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      variant="footnote"
      color="textMuted"
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
    >
      {children}
    </Text>
  );
}

export function DayBar({ day, fraction, variant, selected, disabled, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { formatDate, formatDuration, formatNumber } = useFormatter();
  const maxHeight = MAX_BAR_HEIGHT[variant];
  const hasHours = day.workedSeconds > 0;
  return (
    <Touchable
      aria-label={`${formatDate(day.date, "longDate")}: ${formatDuration(day.workedSeconds * SECOND_MS)}`}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, { height: maxHeight + LABEL_HEIGHT }]}
    >
      {variant === "column" && hasHours && (
        <BarLabel>{formatNumber(day.workedHours, day.workedHours < 24 ? 1 : 0)}</BarLabel>
      )}
      <View
        style={[
          styles.bar,
          selected === false && styles.dimmedBar,
          !selected && !hasHours && styles.emptyBar,
          { height: Math.max(MIN_BAR_HEIGHT, fraction * maxHeight) },
        ]}
      />
      {variant === "calendar" && <BarLabel>{parseISO(day.date).getDate()}</BarLabel>}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { justifyContent: "flex-end", gap: SPACING.xxs },
  bar: { marginHorizontal: 6, borderRadius: 6, backgroundColor: colors.accent },
  dimmedBar: { backgroundColor: applyOpacity(colors.accent, 0.3) },
  emptyBar: { backgroundColor: colors.border },
}));
