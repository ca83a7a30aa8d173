import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, Text, View } from "react-native";
import NativeMapView from "react-native-maps";

import type { MapViewHandle, MarkerProps } from "@/device/map";
import { ColorSchemeContext } from "@/theme/useTheme";
import { setExpoConfig } from "@test/nativeMocks/expoConfig";

import { mapService } from ".";

jest.mock("expo-constants", () => ({}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "NativeMapView",
  Marker: "NativeMarker",
  Polygon: "NativePolygon",
  Polyline: "NativePolyline",
  Circle: "NativeCircle",
  PROVIDER_GOOGLE: "google",
}));

const { MapView, Marker, Polygon, Polyline, Circle } = mapService;
const POSITION = { lat: 19.44, lng: -99.14 };
const COORDINATE = { latitude: 19.44, longitude: -99.14 };
const REGION = { ...POSITION, latDelta: 0.02, lngDelta: 0.01 };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 0.02, longitudeDelta: 0.01 };
const COLORS = { strokeColor: "blue", fillColor: "white" };

beforeEach(() => setExpoConfig({ extra: { googleMapsEnabled: { android: true, ios: true } } }));

function renderMap({ interactive = true, scheme = "light" as "light" | "dark" } = {}) {
  const animateToRegion = jest.fn();
  const props = { ref: createRef<MapViewHandle>(), onPress: jest.fn(), onRegionChange: jest.fn() };
  render(
    <ColorSchemeContext value={scheme}>
      <MapView initialRegion={REGION} interactive={interactive} bottomInset={24} {...props} />
    </ColorSchemeContext>,
    { createNodeMock: () => ({ animateToRegion }) },
  );
  return { ...props, animateToRegion, map: screen.UNSAFE_getByType(NativeMapView) };
}

describe("the map", () => {
  test("is a Google map when the build has a key", () => {
    expect([mapService.available, renderMap().map.props.provider]).toEqual([true, "google"]);
  });

  test("without a key is unavailable on Android and available on iOS", () => {
    setExpoConfig({ extra: {} });

    expect(mapService.available).toBe(Platform.select({ android: false, ios: true }));
  });

  test("without a key does not request the Google provider", () => {
    setExpoConfig({ extra: {} });

    expect(renderMap().map.props.provider).toBeUndefined();
  });

  test("neither rotates nor tilts", () => {
    expect(renderMap().map.props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
  });

  test.each([
    ["light", "#EEECE5"],
    ["dark", "#1A1D26"],
  ] as const)("has a %s ground colour of %s", (scheme, color) => {
    const { customMapStyle } = renderMap({ scheme }).map.props;

    expect(customMapStyle).toContainEqual({ elementType: "geometry", stylers: [{ color }] });
  });

  test("lets touches through when it is a thumbnail", () => {
    renderMap({ interactive: false });

    expect(screen.root).toHaveProp("pointerEvents", "none");
  });

  test("reports its initial region once, although Android repeats the ready event", () => {
    const { map, onRegionChange } = renderMap();

    fireEvent(map, "mapReady");
    fireEvent(map, "mapReady");

    expect(onRegionChange.mock.calls).toEqual([[REGION]]);
  });

  test("keeps the provider's logo above the covered part", () => {
    const { map } = renderMap();

    fireEvent(map, "mapReady");

    expect(map.props.mapPadding).toEqual({ top: 0, right: 0, bottom: 24, left: 0 });
  });

  test("has no padding on Android until it is ready", () => {
    const { mapPadding } = renderMap().map.props;

    expect(mapPadding?.bottom).toBe(Platform.select({ android: undefined, ios: 24 }));
  });

  test("reports the region after a gesture", () => {
    const { map, onRegionChange } = renderMap();

    fireEvent(map, "regionChangeComplete", { ...NATIVE_REGION, latitude: 20 });

    expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lat: 20 });
  });

  test("defers a requested region until it is ready", () => {
    const { map, ref, animateToRegion } = renderMap();
    ref.current?.showRegion({ ...REGION, lat: 20 });
    expect(animateToRegion).not.toHaveBeenCalled();

    fireEvent(map, "mapReady");

    expect(animateToRegion).toHaveBeenCalledWith({ ...NATIVE_REGION, latitude: 20 }, 350);
  });

  test.each(["press", undefined])("reports the position of a press with action %s", (action) => {
    const { map, onPress } = renderMap();

    fireEvent(map, "press", { nativeEvent: { action, coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  test("does not report a marker press as a map press", () => {
    const { map, onPress } = renderMap();

    fireEvent(map, "press", { nativeEvent: { action: "marker-press", coordinate: COORDINATE } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe("a marker", () => {
  const content = <Text>LM</Text>;
  const finishDrawing = () => act(() => jest.advanceTimersByTime(250));

  function buildMarker(overrides: Partial<MarkerProps> = {}) {
    const props = { position: POSITION, accessibilityLabel: "Lucía", children: content };
    return <Marker {...props} {...overrides} />;
  }

  function renderDrawnMarker() {
    const redraw = jest.fn();
    render(buildMarker(), { createNodeMock: () => ({ redraw }) });
    finishDrawing();
    return redraw.mockClear();
  }

  test("gives a pressable marker a 44 pt target", () => {
    render(buildMarker({ onPress: () => {} }));

    expect(screen.UNSAFE_getByType(View).props.style).toMatchObject({
      minWidth: 44,
      minHeight: 44,
    });
  });

  test("stops tracking view changes once it is drawn", () => {
    renderDrawnMarker();

    expect(screen.root).toHaveProp("tracksViewChanges", false);
  });

  test("tracks view changes again when its content changes", () => {
    renderDrawnMarker();

    screen.rerender(buildMarker({ children: <Text>2</Text> }));

    expect(screen.root).toHaveProp("tracksViewChanges", true);
  });

  test("is redrawn explicitly on Android when its content changes", () => {
    const redraw = renderDrawnMarker();

    screen.rerender(buildMarker({ children: <Text>2</Text> }));
    finishDrawing();

    expect(redraw.mock.calls.length).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  test("moves without a new snapshot", () => {
    renderDrawnMarker();

    screen.rerender(buildMarker({ position: { lat: 20, lng: -99 } }));

    expect(screen.root.props).toMatchObject({
      coordinate: { latitude: 20, longitude: -99 },
      tracksViewChanges: false,
    });
  });

  test("is not draggable without a drag handler", () => {
    render(buildMarker());

    expect(screen.root).toHaveProp("draggable", false);
  });

  test("reports where a drag ends", () => {
    const onDragEnd = jest.fn();
    render(buildMarker({ onDragEnd }));

    fireEvent(screen.root, "dragEnd", { nativeEvent: { coordinate: COORDINATE } });

    expect(onDragEnd).toHaveBeenCalledWith(POSITION);
  });
});

describe("shapes", () => {
  test("a polygon with fewer than three vertices is not mounted", () => {
    render(<Polygon vertices={[POSITION, POSITION]} {...COLORS} />);

    expect(screen.toJSON()).toBeNull();
  });

  test("a polygon lets presses through to the map", () => {
    render(<Polygon vertices={[POSITION, POSITION, POSITION]} {...COLORS} />);

    expect(screen.root).toHaveProp("tappable", false);
  });

  test("a line with one position is not mounted", () => {
    render(<Polyline positions={[POSITION]} color="blue" />);

    expect(screen.toJSON()).toBeNull();
  });

  test("dashes are in pixels on Android and in metres on iOS", () => {
    render(<Polyline positions={[POSITION, POSITION]} color="blue" dashed />);

    expect(screen.root).toHaveProp(
      "lineDashPattern",
      Platform.select({ android: [8, 16], ios: [40, 40] }),
    );
  });

  test("a circle has its centre and its radius in metres", () => {
    render(<Circle center={POSITION} radiusM={150} {...COLORS} />);

    expect(screen.root.props).toMatchObject({ center: COORDINATE, radius: 150 });
  });
});
