import Building from "lucide-react-native/icons/building";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Disc";
import { IconTile } from "@/components/IconTile";
import { ProgressBar } from "@/components/ProgressBar";
import { formatPercent, useCountFormatter } from "@/features/reports/figures";
import type { CoverageGrouping } from "@/features/reports/reportQueries";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

import { FigureRow } from "../FigureRow";
import type { Coverage } from "./outcomes";

interface Props {
  grouping: CoverageGrouping;
  name: string;
  coverage: Coverage;
  onPress: () => void;
}

export function CoverageRow({ grouping, name, coverage, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formatCount = useCountFormatter();
  const { formatNumber } = useFormatter();
  const { coveragePercent, visitedCount, totalCount, pendingCount, unplannedCount } = coverage;
  const progressText = t("route.progress", {
    visitedCount: formatNumber(visitedCount),
    totalCount: formatNumber(totalCount),
  });
  return (
    <FigureRow
      leading={
        grouping === "person" ? <Avatar name={name} tone="neutral" /> : <IconTile icon={Building} />
      }
      title={name}
      figure={formatPercent(coveragePercent)}
      subtitle={joinDetails([
        totalCount > 0 && progressText,
        pendingCount > 0 && formatCount("reports.visits.pendingCount", pendingCount),
        unplannedCount > 0 && formatCount("reports.visits.unplannedCount", unplannedCount),
      ])}
      footer={
        coveragePercent !== null && (
          <View aria-hidden style={styles.bar}>
            <ProgressBar
              fraction={coveragePercent / 100}
              color="success"
              accessibilityLabel={t("reports.visits.coverage")}
            />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ bar: { marginTop: 6 } });
