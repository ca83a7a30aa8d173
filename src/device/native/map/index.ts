import { Platform } from "react-native";

import type { MapService } from "@/device/map";

import { hasGoogleMapsKey } from "../buildSettings";
import { MapView } from "./MapView";
import { Marker } from "./Marker";
import { Circle, Polygon, Polyline } from "./shapes";

export const mapService: MapService = {
  /** Without a key, iOS shows Apple Maps. */
  get available() {
    return Platform.OS === "ios" || hasGoogleMapsKey();
  },
  MapView,
  Marker,
  Polygon,
  Polyline,
  Circle,
};
