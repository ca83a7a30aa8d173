import Calendar from "lucide-react-native/icons/calendar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import { type DateRange, getAdjacentRange } from "@/features/reports/dateRanges";
import { useRangeLabel } from "@/features/reports/useRangeLabels";
import { useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onOpenPicker: () => void;
  /** Filters, which wrap to the next line when they do not fit beside the period. */
  children?: ReactNode;
}

export function PeriodHeader({ range, onChange, onOpenPicker, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useNarrowLayout();
  const label = useRangeLabel(range);
  return (
    <Row wrap style={styles.header}>
      <Row style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t("reports.range.previous")}
          onPress={() => onChange(getAdjacentRange(range, -1))}
        />
        <Touchable
          aria-label={`${t("reports.range.title")}: ${label}`}
          onPress={() => onOpenPicker()}
          style={styles.picker}
        >
          {!isNarrow && <Icon icon={Calendar} size={15} />}
          <Text variant="label" align="center" style={styles.label}>
            {label}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t("reports.range.next")}
          disabled={range.endDate >= today}
          onPress={() => onChange(getAdjacentRange(range, 1))}
        />
      </Row>
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  stepper: {
    flexGrow: 1,
    maxWidth: "100%",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  picker: { flexDirection: "row", alignItems: "center", flexGrow: 1, flexShrink: 1, gap: 6 },
  label: { flexShrink: 1 },
}));
