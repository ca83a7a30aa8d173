import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getInitials } from "@/lib/text";
import { type Tone, TONE_TOKENS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook, useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { TILE_SIZE } from "./IconTile";
import { Text } from "./Text";

interface Props {
  /** Up to three characters, or an icon. A pin widens for more. */
  content: string | LucideIcon;
  tone?: Tone;
  /** `index` leads a numbered row; `pin` is the content of a map marker. */
  variant?: "index" | "avatar" | "pin";
}

export function Disc({ content, tone = "neutral", variant = "index" }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  const contentColor = variant === "pin" ? "onAccent" : foreground;
  const backgroundColor = colors[variant === "pin" ? foreground : background];
  return (
    <View style={[styles.disc, styles[variant], { backgroundColor }]}>
      {typeof content === "string" ? (
        <Text
          variant={variant === "pin" ? "badge" : "label"}
          color={contentColor}
          allowFontScaling={false}
        >
          {content}
        </Text>
      ) : (
        <Icon icon={content} size={15} color={contentColor} strokeWidth={2.6} />
      )}
    </View>
  );
}

export function Avatar({ name, tone = "accent" }: { name: string; tone?: Tone }): ReactNode {
  return (
    <View aria-hidden>
      <Disc variant="avatar" content={getInitials(name)} tone={tone} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  index: { width: 28, height: 28 },
  avatar: { width: TILE_SIZE, height: TILE_SIZE },
  pin: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: SPACING.xxs,
    borderWidth: 2.5,
    borderColor: colors.onInverse,
  },
}));
