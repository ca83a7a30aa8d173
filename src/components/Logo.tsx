import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLORS_BY_SCHEME } from "@/theme/colors";

const { accent, onAccent, liveIndicator } = COLORS_BY_SCHEME.light;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={accent} />
      <Path
        d="M17 21L29 45q3 5 6 0L46 23"
        fill="none"
        stroke={onAccent}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={47} cy={20} r={7.5} fill={liveIndicator} stroke={accent} strokeWidth={3} />
    </Svg>
  );
}
