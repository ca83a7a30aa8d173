import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/theme/metrics";

interface Props {
  leading?: ReactNode;
  title: string;
  /** Text, or a badge that stands in for it. */
  figure?: ReactNode;
  subtitle: string;
  footer?: ReactNode;
  onPress?: () => void;
}

/** Unlike a `ListRow`, keeps the figure beside the title, which leaves the full width to badges. */
export function FigureRow({ leading, title, figure, subtitle, footer, onPress }: Props): ReactNode {
  const content = (
    <Row accessible={!onPress} gap="md" align="flex-start" style={styles.row}>
      {leading}
      <Column fill gap="xxs">
        <Row wrap align="flex-start" justify="space-between" style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {typeof figure === "string" ? (
            <Text variant="bodyStrong" tabular>
              {figure}
            </Text>
          ) : (
            figure
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        {footer}
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  titleRow: { columnGap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: 80 },
});
