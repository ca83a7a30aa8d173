import { useLayoutEffect } from "react";

import { COLORS_BY_SCHEME, type ColorScheme } from "@/theme/colors";

/** Publishes the app's colour tokens to the preview's style sheets, such as `var(--surface)`. */
export function useThemeVariables(scheme: ColorScheme): void {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty("color-scheme", scheme);
    for (const [token, color] of Object.entries(COLORS_BY_SCHEME[scheme])) {
      style.setProperty(`--${token}`, color);
    }
  }, [scheme]);
}
