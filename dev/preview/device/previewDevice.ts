import type { Device } from "@/device/Device";

import { deviceState } from "./deviceState";
import { files } from "./files";
import { images } from "./images";
import { location } from "./location";
import { network } from "./network";
import { getPermission, requestPermission } from "./permissions";
import { push } from "./push";
import { keyValueStorage, secureStorage } from "./storage";
import { system } from "./system";
import { Viewfinder } from "../camera/Viewfinder";
import { MapView } from "../map/MapView";
import { Marker } from "../map/Marker";
import { Circle, Polygon, Polyline } from "../map/Shapes";
import { DateTimePicker } from "../pickers/DateTimePicker";
import { pickImage, pickSpreadsheet } from "../pickers/filePickers";

export const previewDevice: Device = {
  camera: {
    getPermission: async () => getPermission("camera"),
    requestPermission: () => requestPermission("camera"),
    Viewfinder,
  },
  files,
  images,
  keyValueStorage,
  location,
  map: {
    available: deviceState.getState().mapAvailable,
    MapView,
    Marker,
    Polygon,
    Polyline,
    Circle,
  },
  network,
  pickers: { pickImage, pickSpreadsheet, DateTimePicker },
  push,
  secureStorage,
  system,
};
