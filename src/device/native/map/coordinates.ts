import type { LatLng, Region } from "react-native-maps";

import type { Position } from "@/lib/geometry";
import type { MapRegion } from "@/lib/mapRegion";

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function toMapRegion(region: Region): MapRegion {
  return { ...toPosition(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}
