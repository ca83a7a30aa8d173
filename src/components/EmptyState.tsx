import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { type Tone, TONE_TOKENS } from "@/theme/colors";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/theme/metrics";
import { createStyleHook, useTheme } from "@/theme/useTheme";

import type { Action } from "./Banner";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

const SHORT_WINDOW_HEIGHT = 700;

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone = "accent", action }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const ringStyle = [styles.ring, isShortWindow && styles.narrowRing];
  return (
    <Column
      align="center"
      justify="center"
      gap="md"
      style={[styles.container, isShortWindow && styles.shortContainer]}
    >
      <View style={ringStyle}>
        <View style={ringStyle}>
          <View style={[styles.disc, { backgroundColor: colors[background] }]}>
            <Icon icon={icon} size={34} color={foreground} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button label={action.label} onPress={action.onPress} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, padding: SCREEN_MARGIN },
  shortContainer: { paddingVertical: SPACING.xs },
  ring: { padding: 17, borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.pill },
  narrowRing: { padding: 7 },
  disc: { padding: 22, borderRadius: RADIUS.pill },
  message: { maxWidth: 320, marginTop: -SPACING.xs },
  action: { minWidth: 140, marginTop: SPACING.sm },
}));
