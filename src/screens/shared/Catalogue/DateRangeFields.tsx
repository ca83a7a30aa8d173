import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/Layout";
import type { DateRange } from "@/features/catalogue/dateRange";
import type { CalendarDate } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

import { DateTimeField } from "../DateTimeField";

interface Props<Range> {
  value: Range;
  onChange: (value: Range) => void;
}

/** Edits a start date, and an end date if there is one. The end never precedes the start. */
export function DateRangeFields<Range extends DateRange>({
  value,
  onChange,
}: Props<Range>): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = value;

  function setStartDate(date: CalendarDate): void {
    onChange({ ...value, startDate: date, endDate: endDate && endDate < date ? date : endDate });
  }

  return (
    <Row wrap gap="md" align="flex-start">
      <View style={styles.field}>
        <DateTimeField
          mode="date"
          label={t("schedules.dates.start")}
          value={startDate}
          onChange={setStartDate}
        />
      </View>
      {endDate !== null && (
        <View style={styles.field}>
          <DateTimeField
            mode="date"
            label={t("schedules.dates.end")}
            value={endDate}
            minDate={startDate}
            onChange={(date) => onChange({ ...value, endDate: date })}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 148 } });
