import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { VisitOutcome } from "@/api/generated";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useTranslation } from "@/locales/useTranslation";
import { SCREEN_MARGIN } from "@/theme/metrics";

import type { Coverage } from "./outcomes";

const OUTCOMES: VisitOutcome[] = ["unvisited", "visited", "unplanned", "pending"];

interface Props {
  coverage: Coverage;
  value: VisitOutcome;
  onChange: (outcome: VisitOutcome) => void;
}

/** Scrolls sideways when its labels do not fit. */
export function OutcomeTabs({ coverage, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const showPending = coverage.pendingCount > 0 || value === "pending";
  const segments = OUTCOMES.filter((outcome) => outcome !== "pending" || showPending).map(
    (outcome) => ({ value: outcome, label: t(`reports.visits.outcomes.${outcome}`) }),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl segments={segments} value={value} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, flexDirection: "column", paddingHorizontal: SCREEN_MARGIN },
});
