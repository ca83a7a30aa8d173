import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { COLORS_BY_SCHEME } from "@/theme/colors";
import { getLaunchOptions } from "@test/e2e/support/chromium";

import { ROOT_DIRECTORY } from "./paths";

interface IconVariant {
  outputPath: string;
  sizePx: number;
  /** The logo's size relative to the image. */
  scale: number;
  /** Restyles the logo's tile (`rect`), trail (`path`) and dot (`circle`). */
  css?: string;
}

const { surfaceInverse } = COLORS_BY_SCHEME.dark;
const SQUARE_TILE = "rect { rx: 0 }";
const NO_TILE = "rect { display: none }";
const DARK_TILE = `rect { fill: ${surfaceInverse} } circle { stroke: ${surfaceInverse} }`;
/** Android reads only the alpha channel, so the filter turns everything black transparent. */
const SILHOUETTE = `rect { fill: black } circle { fill: white; stroke: black }
  main { filter: url(#silhouette) }`;
const SILHOUETTE_FILTER = `<svg width="0" height="0"><filter id="silhouette" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 0 0" /></filter></svg>`;
/** A launcher shows the central 72 dp of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 72 / 108;

const VARIANTS: IconVariant[] = [
  { outputPath: "assets/icon.png", sizePx: 1024, scale: 1, css: SQUARE_TILE },
  { outputPath: "assets/adaptive-icon.png", sizePx: 1024, scale: ADAPTIVE_SCALE, css: NO_TILE },
  {
    outputPath: "assets/adaptive-icon-monochrome.png",
    sizePx: 1024,
    scale: ADAPTIVE_SCALE,
    css: SILHOUETTE,
  },
  { outputPath: "assets/notification-icon.png", sizePx: 96, scale: 1.35, css: SILHOUETTE },
  { outputPath: "assets/splash-light.png", sizePx: 512, scale: 1 },
  { outputPath: "assets/splash-dark.png", sizePx: 512, scale: 1, css: DARK_TILE },
  {
    outputPath: "app-store-metadata/google-play-icon.png",
    sizePx: 512,
    scale: 1,
    css: SQUARE_TILE,
  },
];

function buildPage(logoSvg: string, { scale, css = "" }: IconVariant): string {
  return `<style>
    main { position: fixed; inset: 0; overflow: hidden }
    main svg { display: block; scale: ${scale} }
    ${css}
  </style><main>${logoSvg}</main>${SILHOUETTE_FILTER}`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = readFileSync(path.join(ROOT_DIRECTORY, "assets/logo.svg"), "utf8");
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await page.setViewportSize({ width: variant.sizePx, height: variant.sizePx });
      await page.setContent(buildPage(logoSvg, variant));
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, variant.outputPath),
        omitBackground: true,
      });
      console.log(`Wrote ${variant.outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
