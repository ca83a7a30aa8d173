import type { MapStyleElement } from "react-native-maps";

import { COLORS_BY_SCHEME, type ColorScheme } from "@/theme/colors";
import { MAP_COLORS_BY_SCHEME } from "@/theme/mapColors";

const HIDDEN = [{ visibility: "off" }];

/** Points of interest are hidden because they compete with the pins and intercept map presses. */
function buildMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const { ground, street, avenue, park, water } = MAP_COLORS_BY_SCHEME[scheme];
  const { textMuted, inputBorder } = COLORS_BY_SCHEME[scheme];
  return [
    { elementType: "geometry", stylers: [{ color: ground }] },
    { elementType: "labels.icon", stylers: HIDDEN },
    { elementType: "labels.text.fill", stylers: [{ color: textMuted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: ground }] },
    {
      featureType: "administrative",
      elementType: "geometry.stroke",
      stylers: [{ color: inputBorder }],
    },
    { featureType: "administrative.land_parcel", stylers: HIDDEN },
    { featureType: "poi", elementType: "labels", stylers: HIDDEN },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: park }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: street }] },
    { featureType: "road.highway", elementType: "geometry", stylers: [{ color: avenue }] },
    { featureType: "transit", stylers: HIDDEN },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ];
}

export const MAP_STYLES_BY_SCHEME: Record<ColorScheme, MapStyleElement[]> = {
  light: buildMapStyle("light"),
  dark: buildMapStyle("dark"),
};
