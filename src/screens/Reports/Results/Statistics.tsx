import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { KeyFigures } from "@/components/KeyFigures";
import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatPercent, useCountFormatter } from "@/features/reports/figures";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { ExpandableList } from "./ExpandableList";
import type { SummaryProps } from "./summaryProps";

interface ShareBarProps {
  label: string;
  count: number;
  percent: number | null;
  onPress: () => void;
}

function ShareBar({ label, count, percent, onPress }: ShareBarProps): ReactNode {
  const formatCount = useCountFormatter();
  const { formatNumber } = useFormatter();
  const percentText = formatPercent(percent);
  return (
    <Touchable
      aria-label={`${label}: ${percentText}, ${formatCount("reports.results.answerCount", count)}`}
      disabled={count === 0}
      onPress={() => onPress()}
      style={styles.share}
    >
      <Row gap="sm">
        <Column fill>
          <Text variant="caption">{label}</Text>
        </Column>
        <Text variant="caption" color="textMuted" tabular>
          {formatNumber(count)}
        </Text>
        <Text variant="label" align="right" tabular style={styles.percent}>
          {percentText}
        </Text>
      </Row>
      <ProgressBar fraction={(percent ?? 0) / 100} accessibilityLabel={label} />
    </Touchable>
  );
}

export function OptionShares({ field, onOpenAnswers }: SummaryProps): ReactNode {
  return (
    <ExpandableList
      items={field.options}
      renderRow={({ option, count, percent }) => (
        <ShareBar
          key={option}
          label={option}
          count={count}
          percent={percent}
          onPress={() => onOpenAnswers({ option, itemLabel: option })}
        />
      )}
    />
  );
}

export function YesNoShares({ field: { yesNo }, onOpenAnswers }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  if (!yesNo) return null;
  return (["yes", "no"] as const).map((answer) => (
    <ShareBar
      key={answer}
      label={t(`answers.${answer}`)}
      count={yesNo[`${answer}Count`]}
      percent={yesNo[`${answer}Percent`]}
      onPress={() => onOpenAnswers({ yesNo: answer })}
    />
  ));
}

export function NumberSummary({ field: { number }, onOpenAnswers }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (!number) return null;
  return (
    <Touchable onPress={() => onOpenAnswers()} style={styles.statistics}>
      <KeyFigures
        figures={(["mean", "min", "max"] as const).map((statistic) => ({
          label: t(`reports.results.statistics.${statistic}`),
          value: formatNumber(number[statistic]),
        }))}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  share: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  percent: { minWidth: 38 },
  statistics: { paddingBottom: SPACING.sm },
});
