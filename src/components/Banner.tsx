import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";

import { type Tone, TONE_TOKENS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ tone, title, message, icon, action }: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  useEffect(() => {
    // iOS ignores `aria-live`, so VoiceOver would not mention a failure.
    if (Platform.OS === "ios" && tone === "danger")
      AccessibilityInfo.announceForAccessibility(title);
  }, [tone, title]);

  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Column fill>
        <Column accessible role="alert" aria-live="polite" gap="xxs">
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </Column>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
  },
  action: { alignSelf: "flex-start", marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  actionLabel: { textDecorationLine: "underline" },
});
