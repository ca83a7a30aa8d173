import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import type { ColorToken } from "@/theme/colors";
import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "center" | "right";
  /** Gives digits equal widths, for times and figures that change or line up. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  tabular,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const isHeading = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ["tabular-nums"] } });
