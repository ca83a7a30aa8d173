import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, TONE_TOKENS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";

export const TILE_SIZE = 38;

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "neutral", size = TILE_SIZE }: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
});
