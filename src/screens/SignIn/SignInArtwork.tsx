import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Polyline,
  Rect,
  Stop,
  Text,
} from "react-native-svg";

import type { ColorToken } from "@/theme/colors";
import { FONT_FAMILY } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

const WIDTH = 390;
const HEIGHT = 330;
const STREET_GRID = [-70, -12, 52, 108, 172, 228, 292, 348, 412, 470]
  .map((offset) => `M${offset} -120V470M-120 ${offset}H520`)
  .join("");
const STOPS: { x: number; y: number; color: ColorToken }[] = [
  { x: 60, y: 160, color: "success" },
  { x: 150, y: 115, color: "success" },
  { x: 236, y: 175, color: "accent" },
  { x: 326, y: 120, color: "textMuted" },
];

/** A drawn street plan with a half-finished route, fading into the background. Fills its parent. */
export function SignInArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.45} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.85} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.surfaceMuted} />
        <G transform="rotate(-14 195 165)">
          <Path d={STREET_GRID} stroke={colors.surface} strokeWidth={5} />
          <Path d="M52 -120V470" stroke={colors.warningSoft} strokeWidth={13} />
          <Rect
            x={178}
            y={114}
            width={108}
            height={108}
            rx={8}
            fill={colors.success}
            fillOpacity={0.14}
          />
        </G>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#fade)" />
        <Polyline
          points={STOPS.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
        />
        {STOPS.map(({ x, y, color }, index) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Circle r={15.5} fill={colors[color]} stroke={colors.onInverse} strokeWidth={3} />
            {color === "success" ? (
              <Path
                d="M-5 0l3.5 3.5L5 -3.5"
                fill="none"
                stroke={colors.onAccent}
                strokeWidth={2}
                strokeLinecap="round"
              />
            ) : (
              <Text
                y={4.5}
                textAnchor="middle"
                fill={colors.onAccent}
                fontFamily={FONT_FAMILY.semibold}
                fontSize={13}
              >
                {index + 1}
              </Text>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
