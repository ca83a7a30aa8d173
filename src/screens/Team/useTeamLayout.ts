import { useMemo } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDevice } from "@/device/Device";
import type { Insets } from "@/lib/mapRegion";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";

const COLLAPSED_SHEET_HEIGHT = 76;
const MAP_BOTTOM_MARGIN = COLLAPSED_SHEET_HEIGHT - RADIUS.sheet;
const INITIAL_SHEET_FRACTION = 0.38;
const UNAVAILABLE_MAP_HEIGHT = 72;

export interface TeamLayout {
  controlsTop: number;
  mapStyle: ViewStyle;
  /** The part of the map that the controls and the sheet cover at first. */
  mapInsets?: { padding: Partial<Insets>; bottomInset: number };
  sheet: { topInset: number; snapPoints: (number | string)[]; index: number };
}

/** Divides the screen between the map and the sheet. Without a map, the sheet stays expanded. */
export function useTeamLayout(): TeamLayout {
  const { available } = useDevice().map;
  const windowHeight = useWindowDimensions().height;
  const controlsTop = useSafeAreaInsets().top + SPACING.sm;

  return useMemo(() => {
    const controlsBottom = controlsTop + MIN_TOUCH_SIZE + SPACING.sm;
    if (!available) {
      const topInset = controlsBottom + UNAVAILABLE_MAP_HEIGHT;
      return {
        controlsTop,
        mapStyle: {
          height: topInset + RADIUS.sheet,
          paddingTop: controlsBottom,
          paddingBottom: RADIUS.sheet + SPACING.sm,
        },
        sheet: { topInset, snapPoints: ["100%"], index: 0 },
      };
    }

    const sheetHeight = Math.round(windowHeight * INITIAL_SHEET_FRACTION);
    return {
      controlsTop,
      mapStyle: { flex: 1, marginBottom: MAP_BOTTOM_MARGIN },
      mapInsets: {
        padding: { top: controlsBottom + SPACING.xxl },
        bottomInset: sheetHeight - MAP_BOTTOM_MARGIN,
      },
      sheet: {
        topInset: controlsBottom,
        snapPoints: [COLLAPSED_SHEET_HEIGHT, sheetHeight, "100%"],
        index: 1,
      },
    };
  }, [available, controlsTop, windowHeight]);
}
