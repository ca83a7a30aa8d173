import Building from "lucide-react-native/icons/building";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { VisitOutcome } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { openReportScreen } from "@/features/reports/navigation";
import type { VisitFilter } from "@/features/reports/reportFilters";
import type { CoverageGrouping } from "@/features/reports/reportQueries";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import type { ColorToken } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { CoverageRing } from "./CoverageRing";
import type { Coverage } from "./outcomes";

const GROUPING_ICONS = { person: Users, chain: Building };

interface LegendRowProps {
  outcome: VisitOutcome;
  count: number;
  color: ColorToken;
}

function LegendRow({ outcome, count, color }: LegendRowProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const countText = useFormatter().formatNumber(count);
  const label = t(`reports.visits.outcomes.${outcome}`);
  return (
    <Row accessible role="group" aria-label={`${label}: ${countText}`} gap="sm">
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
      <Text variant="bodyStrong" tabular>
        {countText}
      </Text>
    </Row>
  );
}

interface Props {
  coverage: Coverage;
  filter: VisitFilter;
  scopeLabel: string | undefined;
}

export function CoverageCard({ coverage, filter, scopeLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const { visitedCount, unvisitedCount, pendingCount, unplannedCount } = coverage;
  const groupings: CoverageGrouping[] = [];
  if (!filter.userId) groupings.push("person");
  if (typeof filter.chain !== "string") groupings.push("chain");

  return (
    <Card>
      <Row wrap gap="lg" justify="center">
        <CoverageRing coverage={coverage} />
        <Column gap="sm" style={styles.legend}>
          <LegendRow outcome="visited" count={visitedCount} color="success" />
          <LegendRow outcome="unvisited" count={unvisitedCount} color="danger" />
          {pendingCount > 0 && (
            <LegendRow outcome="pending" count={pendingCount} color="inputBorder" />
          )}
          <LegendRow outcome="unplanned" count={unplannedCount} color="accent" />
        </Column>
      </Row>
      {groupings.length > 0 && (
        <>
          <Divider />
          <Row wrap style={styles.links}>
            {groupings.map((grouping) => (
              <Button
                key={grouping}
                compact
                fill
                variant="link"
                icon={GROUPING_ICONS[grouping]}
                label={t(`reports.visits.groupings.${grouping}`)}
                onPress={() => openReportScreen("coverage", { ...filter, grouping, scopeLabel })}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexBasis: 128 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
  links: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
