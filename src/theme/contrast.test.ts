import { COLORS_BY_SCHEME, TONE_TOKENS } from "./colors";

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const tones = Object.values(TONE_TOKENS);
const toneForegrounds = tones.map((tone) => tone.foreground);
const toneBackgrounds = tones.map((tone) => tone.background);

const TEXT_TOKEN_PAIRS = [
  ...combineTokens(
    ["text", "textMuted", ...toneForegrounds],
    ["background", "surface", "surfaceMuted"],
  ),
  ...combineTokens(["text", "textSecondary"], [...toneBackgrounds, "surfaceRaised"]),
  ...tones.map((tone) => [tone.foreground, tone.background]),
  ...combineTokens(["onAccent"], toneForegrounds),
  ...combineTokens(
    ["onInverse", "onInverseMuted", "liveIndicator"],
    ["surfaceInverse", "surfaceInverseRaised"],
  ),
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))("%s scheme", (_scheme, colors) => {
  test.each(TEXT_TOKEN_PAIRS)("%s on %s has a contrast of 4.5", (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
