import { createContext } from "react";

import { useRequiredContext } from "@/lib/useRequiredContext";

import type { CameraService, ImageService } from "./camera";
import type { LocationService } from "./location";
import type { MapService } from "./map";
import type { NetworkService } from "./network";
import type { PickerService } from "./pickers";
import type { PushService } from "./push";
import type { FileStorage, KeyValueStorage, SecureStorage } from "./storage";
import type { SystemService } from "./system";

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Device {
  camera: CameraService;
  files: FileStorage;
  images: ImageService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  pickers: PickerService;
  push: PushService;
  secureStorage: SecureStorage;
  system: SystemService;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, "DeviceContext");
}
