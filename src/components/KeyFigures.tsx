import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";

import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { useNarrowLayout } from "./useNarrowLayout";

export interface KeyFigure {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A row of captioned figures, which wraps when they do not fit. */
export function KeyFigures({ figures }: { figures: KeyFigure[] }): ReactNode {
  const valueVariant = useNarrowLayout() ? "bodyStrong" : "heading";
  return (
    <Row wrap gap="md" align="flex-start">
      {figures.map(({ label, value, color }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant={valueVariant} color={color}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
