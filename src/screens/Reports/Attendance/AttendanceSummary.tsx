import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { AttendanceTotals } from "@/api/generated";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { KeyFigures } from "@/components/KeyFigures";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import { useFormatter } from "@/features/session/useSession";
import { SECOND_MS } from "@/lib/dates";
import { MISSING_VALUE } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import type { ColorToken } from "@/theme/colors";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { FlagLegendSheet } from "./FlagLegendSheet";

const DAY_COUNTS = [
  { name: "daysPresent", color: "text" },
  { name: "daysLate", color: "warning" },
  { name: "daysAbsent", color: "danger" },
] as const;

function Note({
  icon,
  color,
  text,
}: {
  icon: LucideIcon;
  color: ColorToken;
  text: string;
}): ReactNode {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={15} color={color} />
      <Column fill>
        <Text variant="caption" color={color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

/** What to check before paying the total. */
function TotalNotes({ totals }: { totals: AttendanceTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { daysAutoClosed, daysOpen, autoClosedSeconds } = totals;
  const duration = formatDuration(autoClosedSeconds * SECOND_MS);
  return (
    <>
      {daysAutoClosed > 0 && (
        <Note
          icon={TriangleAlert}
          color="warning"
          text={t("reports.attendance.autoNote", { count: daysAutoClosed, duration })}
        />
      )}
      {daysOpen > 0 && (
        <Note
          icon={Clock}
          color="textSecondary"
          text={t("reports.attendance.openNote", { count: daysOpen })}
        />
      )}
    </>
  );
}

interface Props {
  /** Undefined while loading. */
  totals: AttendanceTotals | undefined;
  /** The counts of a single day are people rather than days. */
  singleDay: boolean;
  /** The chart. */
  children: ReactNode;
}

export function AttendanceSummary({ totals, singleDay, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const isNarrow = useNarrowLayout();
  const [legendOpen, setLegendOpen] = useState(false);
  const workedText = totals ? formatDuration(totals.workedSeconds * SECOND_MS) : MISSING_VALUE;
  return (
    <Card style={isNarrow && styles.fullWidthCard}>
      <Row align="flex-start" style={styles.titleRow}>
        <Column fill accessible aria-label={`${t("reports.attendance.worked")}: ${workedText}`}>
          <Text variant="title">{workedText}</Text>
          <Text variant="caption" color="textMuted">
            {t("reports.attendance.worked")}
          </Text>
        </Column>
        <IconButton
          icon={Info}
          color="textMuted"
          accessibilityLabel={t("reports.legend.title")}
          onPress={() => setLegendOpen(true)}
        />
      </Row>
      <KeyFigures
        figures={DAY_COUNTS.map(({ name, color }) => ({
          label: t(`reports.attendance.${singleDay ? "people" : "days"}.${name}`),
          value: totals ? formatNumber(totals[name]) : MISSING_VALUE,
          color: totals?.[name] ? color : "text",
        }))}
      />
      {children}
      {totals && <TotalNotes totals={totals} />}
      {legendOpen && <FlagLegendSheet onClose={() => setLegendOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginRight: -SPACING.sm },
  // On a narrow phone, the chart's seven touch targets need the whole width of the screen.
  fullWidthCard: {
    marginHorizontal: -SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
});
