import { createStore } from "zustand";
import { persist } from "zustand/middleware";

import type { PermissionStatus, Unsubscribe } from "@/device/types";
import type { Position } from "@/lib/geometry";

import { DEVICE_STATE_KEY } from "../storageKeys";

export type PermissionName = "location" | "backgroundLocation" | "camera" | "notifications";

/** The simulated phone's sensors and settings. They outlive a restart of the app. */
export interface DeviceState extends Record<`${PermissionName}Permission`, PermissionStatus> {
  position: Position;
  accuracyM: number | null;
  /** False while the receiver produces no fix, as in a basement. */
  gpsSignalAvailable: boolean;
  locationMocked: boolean;
  locationPrecise: boolean;
  locationServicesEnabled: boolean;
  backgroundUpdatesRunning: boolean;
  airplaneMode: boolean;
  inForeground: boolean;
  /** Read once, when the app starts. */
  mapAvailable: boolean;
  pushToken: string | null;
  /** Describes the last request to open another app. */
  externalAppNote: string | null;
}

const DEFAULT_STATE: DeviceState = {
  position: { lat: 19.4165, lng: -99.166 },
  accuracyM: 10,
  gpsSignalAvailable: true,
  locationMocked: false,
  locationPrecise: true,
  locationServicesEnabled: true,
  backgroundUpdatesRunning: false,
  airplaneMode: false,
  inForeground: true,
  mapAvailable: true,
  pushToken: null,
  externalAppNote: null,
  locationPermission: "granted",
  backgroundLocationPermission: "granted",
  cameraPermission: "granted",
  notificationsPermission: "granted",
};

export const deviceState = createStore<DeviceState>()(
  persist(() => DEFAULT_STATE, { name: DEVICE_STATE_KEY }),
);

// The control panel and the app are separate documents, each with its own copy of this store.
window.addEventListener("storage", ({ key }) => {
  if (key === DEVICE_STATE_KEY) void deviceState.persist.rehydrate();
});

export function subscribeToDeviceValue<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  return deviceState.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}
