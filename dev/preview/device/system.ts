import type { SystemService } from "@/device/system";

import { type DeviceState, deviceState } from "./deviceState";
import { version } from "../../../package.json";
import { showConfirmation, showToast } from "../system/overlayState";

/** On a phone, the user changes these settings in another app and then returns to this one. */
const FOREGROUND_EVENT_KEYS: (keyof DeviceState)[] = [
  "inForeground",
  "locationServicesEnabled",
  "locationPrecise",
  "locationPermission",
  "backgroundLocationPermission",
  "cameraPermission",
  "notificationsPermission",
];

async function reportExternalApp(note: string): Promise<void> {
  deviceState.setState({ externalAppNote: note });
  showToast(note);
}

export const system: SystemService = {
  appVersion: version,
  createUuid: () => crypto.randomUUID(),
  getLanguageTags: () => [...navigator.languages],
  getThousandsSeparator: () => (1_000_000).toLocaleString(navigator.language).charAt(1),
  // `SystemOverlay` reads the app's theme directly.
  setAppearance: () => {},
  isInForeground: () => deviceState.getState().inForeground,
  subscribeToForeground: (listener) =>
    deviceState.subscribe((state, previousState) => {
      if (FOREGROUND_EVENT_KEYS.some((key) => state[key] !== previousState[key])) {
        listener(state.inForeground);
      }
    }),
  showConfirmation,
  playHaptic: () => {},
  openSettings: () => reportExternalApp("A phone opens its settings for Vereda"),
  openLocationSettings: () => reportExternalApp("A phone opens its location settings"),
  openDirections: ({ lat, lng }) =>
    reportExternalApp(`A phone opens directions to ${lat.toFixed(5)}, ${lng.toFixed(5)}`),
  async shareFile({ uri, name }) {
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  },
};
