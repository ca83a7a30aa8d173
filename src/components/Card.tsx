import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

interface Props extends ViewProps {
  variant?: "outlined" | "accent" | "inverse";
}

export function Card({ variant = "outlined", style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.md, padding: CARD_PADDING, borderRadius: RADIUS.card, overflow: "hidden" },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accentSoft },
  inverse: { backgroundColor: colors.surfaceInverse },
}));
