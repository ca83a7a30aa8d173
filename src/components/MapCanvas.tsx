import MapIcon from "lucide-react-native/icons/map";
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useDevice } from "@/device/Device";
import type { MapViewHandle, MapViewProps } from "@/device/map";
import type { Position } from "@/lib/geometry";
import { fitRegion, type Insets, type MapRegion, type Size } from "@/lib/mapRegion";
import { useTranslation } from "@/locales/useTranslation";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

const DEFAULT_PADDING: Insets = { top: 32, right: 36, bottom: 32, left: 36 };
/** Shown when there is no position to frame. */
const OVERVIEW_REGION: MapRegion = { lat: 5, lng: -75, latDelta: 100, lngDelta: 100 };

export interface MapCanvasHandle {
  showPositions(positions: Position[]): void;
}

interface Props extends Pick<MapViewProps, "onPress" | "onRegionChange" | "children"> {
  ref?: Ref<MapCanvasHandle>;
  /** Framed at first, and again only when `focusKey` changes, so the user's panning is kept. */
  focusPositions: Position[];
  focusKey?: string;
  /** The margin around the framed positions, within the part above `bottomInset`. */
  padding?: Partial<Insets>;
  /** The height of the bottom strip that other views cover. */
  bottomInset?: number;
  interactive?: boolean;
  /** Must give the map its size. By default it fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** The device's map, or a neutral panel where there is none. */
export function MapCanvas({
  ref,
  focusPositions,
  focusKey,
  padding,
  bottomInset = 0,
  interactive = true,
  style,
  ...mapViewProps
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { available, MapView } = useDevice().map;
  const mapViewRef = useRef<MapViewHandle>(null);
  const [size, setSize] = useState<Size | null>(null);
  // A region with no height left would crash the Android map.
  const coveredHeight = Math.min(bottomInset, (size?.height ?? 0) / 2);

  function computeRegion(positions: Position[]): MapRegion {
    if (!size || positions.length === 0) return OVERVIEW_REGION;
    const uncoveredSize = { width: size.width, height: size.height - coveredHeight };
    return fitRegion(positions, uncoveredSize, { ...DEFAULT_PADDING, ...padding });
  }

  function showPositions(positions: Position[]): void {
    mapViewRef.current?.showRegion(computeRegion(positions));
  }

  const showFocusPositions = useEffectEvent(() => showPositions(focusPositions));
  useEffect(() => showFocusPositions(), [focusKey]);
  useImperativeHandle(ref, () => ({ showPositions }));

  return (
    <View
      style={[styles.container, style ?? styles.fill]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {available && size && (
        <MapView
          ref={mapViewRef}
          initialRegion={computeRegion(focusPositions)}
          interactive={interactive}
          bottomInset={coveredHeight}
          {...mapViewProps}
        />
      )}
      {!available && (
        <Column fill align="center" justify="center" gap="xs">
          <Icon icon={MapIcon} size={24} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t("common.mapUnavailable")}
          </Text>
        </Column>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { overflow: "hidden", backgroundColor: colors.surfaceMuted },
  fill: { flex: 1 },
}));
