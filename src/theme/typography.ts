import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { TextStyle } from "react-native";

/** Android ignores `fontWeight` for a custom font, so each weight is its own family. */
export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, semibold, bold } = FONT_FAMILY;

export const TEXT_STYLES = {
  keyFigure: { fontFamily: bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** For headings, which are large already, and for text inside a control of fixed size. */
export const LIMITED_FONT_SCALE = 1.3;
