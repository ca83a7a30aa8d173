import type { Device } from "../Device";
import { cameraService } from "./camera";
import { fileStorage } from "./files";
import { imageService } from "./images";
import { keyValueStorage } from "./keyValueStorage";
import { locationService } from "./location";
import { mapService } from "./map";
import { createNetworkService } from "./network";
import { pickerService } from "./pickers";
import { createPushService } from "./push";
import { secureStorage } from "./secureStorage";
import { systemService } from "./system";

/** Call once per process, because it configures libraries that keep global state. */
export function createNativeDevice(apiBaseUrl: string): Device {
  return {
    camera: cameraService,
    files: fileStorage,
    images: imageService,
    keyValueStorage,
    location: locationService,
    map: mapService,
    network: createNetworkService(apiBaseUrl),
    pickers: pickerService,
    push: createPushService(),
    secureStorage,
    system: systemService,
  };
}
