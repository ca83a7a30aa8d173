import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AttendanceDateTotals } from "@/api/generated";
import { Column, Row } from "@/components/Layout";
import { SkeletonBlock } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { groupByWeek } from "@/features/reports/calendarWeeks";
import { getPeriodRange } from "@/features/reports/dateRanges";
import { useFormatter, useToday } from "@/features/session/useSession";
import { type CalendarDate, ISO_WEEKDAYS } from "@/lib/dates";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { LIMITED_FONT_SCALE } from "@/theme/typography";

import { DayBar } from "./DayBar";

const WEEK_CHART_HEIGHT = 98;

interface Props {
  /** Every date of a week or a month. Undefined while loading. */
  series: AttendanceDateTotals[] | undefined;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

/** Hours per day. A month is laid out as a calendar, so that each bar is wide enough to press. */
export function HoursChart({ series, selectedDate, onSelectDate }: Props): ReactNode {
  const { formatWeekday } = useFormatter();
  const today = useToday();
  if (!series) return <SkeletonBlock height={WEEK_CHART_HEIGHT} />;

  const variant = series.length > ISO_WEEKDAYS.length ? "calendar" : "column";
  const lastDate = getPeriodRange("weekly", today).endDate;
  const weeks = groupByWeek(series.filter((day) => day.date <= lastDate));
  const maxSeconds = Math.max(1, ...series.map((day) => day.workedSeconds));
  return (
    <Column gap="xs" style={styles.chart}>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex}>
          {ISO_WEEKDAYS.map((isoWeekday) => {
            const day = week.get(isoWeekday);
            return (
              <Column key={isoWeekday} fill>
                {day && (
                  <DayBar
                    day={day}
                    fraction={day.workedSeconds / maxSeconds}
                    variant={variant}
                    selected={selectedDate ? day.date === selectedDate : undefined}
                    disabled={day.date > today}
                    onPress={() => onSelectDate(day.date)}
                  />
                )}
              </Column>
            );
          })}
        </Row>
      ))}
      <Row aria-hidden>
        {ISO_WEEKDAYS.map((isoWeekday) => (
          <Column key={isoWeekday} fill align="center">
            <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {formatWeekday(isoWeekday, "narrow")}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding when seven touch targets would not fit inside it.
  chart: { alignSelf: "center", width: "100%", minWidth: ISO_WEEKDAYS.length * MIN_TOUCH_SIZE },
});
