import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

/** A decorative icon; the surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = "text",
  strokeWidth = 2,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
