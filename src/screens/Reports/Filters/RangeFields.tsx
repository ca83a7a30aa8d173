import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { Column, Row } from "@/components/Layout";
import {
  countDays,
  type DateRange,
  isSameRange,
  MAX_RANGE_DAYS,
  setRangeBound,
} from "@/features/reports/dateRanges";
import { useRangePresets } from "@/features/reports/useRangeLabels";
import { useTranslation } from "@/locales/useTranslation";
import { DateTimeField } from "@/screens/shared/DateTimeField";
import { SPACING } from "@/theme/metrics";

export interface RangeProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangePresets({ range, onChange }: RangeProps): ReactNode {
  const presets = useRangePresets();
  return (
    <Row wrap style={styles.presets}>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          selected={isSameRange(preset.range, range)}
          onPress={() => onChange(preset.range)}
        />
      ))}
    </Row>
  );
}

export function RangeFields({ range, onChange }: RangeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        {(["startDate", "endDate"] as const).map((bound) => (
          <Column key={bound} style={styles.field}>
            <DateTimeField
              mode="date"
              label={t(`reports.range.${bound}`)}
              value={range[bound]}
              onChange={(date) => onChange(setRangeBound(range, bound, date))}
            />
          </Column>
        ))}
      </Row>
      {countDays(range) >= MAX_RANGE_DAYS && (
        <Banner tone="warning" title={t("reports.range.limit", { maxDays: MAX_RANGE_DAYS })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 150 },
});
