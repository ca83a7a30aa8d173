import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Layout";
import { ScrollAnchor } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import type { ScheduleControllers } from "@/features/scheduleEditor/useScheduleForm";
import { toggleWeekday } from "@/features/scheduleEditor/weekdays";
import { useFormatter } from "@/features/session/useSession";
import { ISO_WEEKDAYS } from "@/lib/dates";
import { RADIUS, SPACING } from "@/theme/metrics";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { createStyleHook } from "@/theme/useTheme";

export function WeekdayRow({
  controller,
}: {
  controller: ScheduleControllers["weekdays"];
}): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const isNarrow = useNarrowLayout();
  const { ref, value: weekdays, onChange } = controller.field;
  return (
    <View style={styles.container}>
      <ScrollAnchor ref={ref}>
        <Row wrap={isNarrow} justify={isNarrow ? "flex-start" : "center"} style={styles.weekdays}>
          {ISO_WEEKDAYS.map((weekday) => {
            const checked = weekdays.includes(weekday);
            return (
              <Touchable
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday, "long")}
                aria-checked={checked}
                onPress={() => onChange(toggleWeekday(weekdays, weekday))}
                style={[styles.target, isNarrow ? styles.wrappedTarget : styles.inlineTarget]}
              >
                <View
                  style={[
                    styles.toggle,
                    isNarrow ? styles.pill : styles.disc,
                    checked && styles.checked,
                  ]}
                >
                  <Text
                    variant="label"
                    color={checked ? "onAccent" : "textSecondary"}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  >
                    {formatWeekday(weekday, isNarrow ? "short" : "narrow")}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </Row>
        <FieldError message={controller.fieldState.error?.message} />
      </ScrollAnchor>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingVertical: SPACING.sm },
  // Seven targets share the width, so they extend into the card's padding.
  weekdays: { marginHorizontal: -SPACING.xs },
  target: { alignItems: "center", paddingHorizontal: SPACING.xs },
  inlineTarget: { flex: 1 },
  // Seven targets of the minimum touch size do not fit on one line of a narrow layout.
  wrappedTarget: { width: "25%" },
  toggle: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  disc: { maxWidth: 40, aspectRatio: 1 },
  pill: { minHeight: 36 },
  checked: { backgroundColor: colors.accent },
}));
