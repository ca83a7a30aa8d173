import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { Row } from "./Layout";
import { ListGroup } from "./ListGroup";
import { Text } from "./Text";

interface Property {
  label: string;
  value: string | null | undefined;
}

/** A card of read-only values. A property without a value is left out. */
export function PropertyList({ properties }: { properties: Property[] }): ReactNode {
  return (
    <ListGroup>
      {properties
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} accessible wrap justify="space-between" style={styles.row}>
            <Text color="textSecondary">{label}</Text>
            <Text variant="bodyStrong" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, paddingVertical: SPACING.md },
  value: { flexShrink: 1 },
});
