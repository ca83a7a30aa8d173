import type { ColorScheme } from "./colors";

type MapFeature = "ground" | "street" | "avenue" | "park" | "water";

export const MAP_COLORS_BY_SCHEME: Record<ColorScheme, Record<MapFeature, string>> = {
  light: {
    ground: "#EEECE5",
    street: "#FFFFFF",
    avenue: "#FBE9B9",
    park: "#D5E8CD",
    water: "#C5DDF0",
  },
  dark: {
    ground: "#1A1D26",
    street: "#292D39",
    avenue: "#3E3A2C",
    park: "#1B2E24",
    water: "#18283F",
  },
};
