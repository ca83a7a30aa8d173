import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, TONE_TOKENS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";

export const TILE_SIZE = 38;

export function IconTile({ icon, tone = "neutral" }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
});
