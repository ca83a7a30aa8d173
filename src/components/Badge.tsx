import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type Tone, TONE_TOKENS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status, in words as well as colour. */
export function Badge({ label, tone = "neutral", icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
