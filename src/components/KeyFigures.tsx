import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface KeyFigure {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A row of captioned figures, which wraps when they do not fit. */
export function KeyFigures({ figures }: { figures: KeyFigure[] }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      {figures.map(({ label, value, color }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant="heading" color={color}>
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
