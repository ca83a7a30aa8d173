const LIGHT_COLORS = {
  background: "#F8F7F4",
  surface: "#FFFFFF",
  surfaceMuted: "#EFEDE8",
  surfaceRaised: "#FFFFFF",
  border: "#E4E1DA",
  inputBorder: "#8D909A",
  text: "#15171E",
  textSecondary: "#4A4E5A",
  textMuted: "#666A76",
  accent: "#2747D4",
  accentSoft: "#E8ECFD",
  onAccent: "#FFFFFF",
  success: "#14733F",
  successSoft: "#E1F4E8",
  warning: "#8A5A00",
  warningSoft: "#FCF0D4",
  danger: "#BF2A22",
  dangerSoft: "#FCE7E4",
  surfaceInverse: "#141C45",
  surfaceInverseRaised: "#353C5F",
  onInverse: "#FFFFFF",
  onInverseMuted: "#C3CAEE",
  liveIndicator: "#7FE3B0",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  background: "#0E1016",
  surface: "#191C25",
  surfaceMuted: "#242834",
  surfaceRaised: "#3A4050",
  border: "#2C303D",
  inputBorder: "#6B7080",
  text: "#F1F2F6",
  textSecondary: "#BFC3CF",
  textMuted: "#9A9FAE",
  accent: "#93A7FF",
  accentSoft: "#1E2650",
  onAccent: "#0E1016",
  success: "#5FD394",
  successSoft: "#12301F",
  warning: "#F2BE5C",
  warningSoft: "#382B0E",
  danger: "#FF8F86",
  dangerSoft: "#3D1816",
  surfaceInverse: "#1B2563",
  surfaceInverseRaised: "#3B4479",
  onInverse: "#FFFFFF",
  onInverseMuted: "#C3CAEE",
  liveIndicator: "#7FE3B0",
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The meaning of a status colour. */
export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const TONE_TOKENS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  accent: { foreground: "accent", background: "accentSoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
};

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
