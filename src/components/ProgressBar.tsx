import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = "accent",
  trackColor = "surfaceMuted",
}: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: RADIUS.pill, overflow: "hidden" },
});
