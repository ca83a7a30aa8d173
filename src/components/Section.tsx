import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { Column } from "./Layout";
import { Text } from "./Text";

interface Props {
  title: string;
  children?: ReactNode;
}

/** A captioned group. */
export function Section({ title, children }: Props): ReactNode {
  return (
    <Column>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
