import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Layout";
import { ScrollAnchor } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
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
  const { ref, value: weekdays, onChange } = controller.field;
  return (
    <View style={styles.container}>
      <ScrollAnchor ref={ref}>
        <Row style={styles.weekdays}>
          {ISO_WEEKDAYS.map((weekday) => {
            const checked = weekdays.includes(weekday);
            return (
              <Touchable
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday, "long")}
                aria-checked={checked}
                onPress={() => onChange(toggleWeekday(weekdays, weekday))}
                style={styles.target}
              >
                <View style={[styles.disc, checked && styles.checkedDisc]}>
                  <Text
                    variant="label"
                    color={checked ? "onAccent" : "textSecondary"}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  >
                    {formatWeekday(weekday, "narrow")}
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
  target: { flex: 1, minWidth: 0, alignItems: "center", paddingHorizontal: SPACING.xxs },
  disc: {
    width: "100%",
    maxWidth: 40,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  checkedDisc: { backgroundColor: colors.accent },
}));
