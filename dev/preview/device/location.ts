import { shallow } from "zustand/shallow";

import type { LocationFix, LocationService } from "@/device/location";
import type { Unsubscribe } from "@/device/types";
import { SECOND_MS } from "@/lib/dates";
import { logError } from "@/lib/errorLog";

import { deviceState } from "./deviceState";
import { getPermission, requestPermission } from "./permissions";

const FIX_INTERVAL_MS = SECOND_MS;
const APPROXIMATE_ACCURACY_M = 2000;

function readFix(): LocationFix | null {
  const state = deviceState.getState();
  const permitted =
    state.locationPermission === "granted" &&
    (state.inForeground || state.backgroundLocationPermission === "granted");
  if (!permitted || !state.locationServicesEnabled || !state.gpsSignalAvailable) return null;
  return {
    lat: state.position.lat,
    lng: state.position.lng,
    accuracyM: state.locationPrecise ? state.accuracyM : APPROXIMATE_ACCURACY_M,
    timestampMs: Date.now(),
    mocked: state.locationMocked,
  };
}

/** Delivers a first fix asynchronously, then one per interval and one per changed reading. */
function subscribeToFixes(listener: (fix: LocationFix) => void): Unsubscribe {
  function deliverFix(): void {
    const fix = readFix();
    if (fix) listener(fix);
  }
  const firstFixTimer = setTimeout(deliverFix);
  const intervalTimer = setInterval(deliverFix, FIX_INTERVAL_MS);
  const unsubscribe = deviceState.subscribe((state, previousState) => {
    const moved = !shallow(state.position, previousState.position);
    if (moved || state.accuracyM !== previousState.accuracyM) deliverFix();
  });
  return () => {
    clearTimeout(firstFixTimer);
    clearInterval(intervalTimer);
    unsubscribe();
  };
}

function requireLocationPermission(): void {
  const status = getPermission("location");
  if (status !== "granted") throw new Error(`The location permission is ${status}`);
}

export const location: LocationService = {
  async getPermissions() {
    const state = deviceState.getState();
    return {
      foreground: state.locationPermission,
      background: state.backgroundLocationPermission,
      precise: state.locationPrecise,
      servicesEnabled: state.locationServicesEnabled,
    };
  },
  requestForegroundPermission: () => requestPermission("location"),
  requestBackgroundPermission: () => requestPermission("backgroundLocation"),
  async watchFixes(listener) {
    requireLocationPermission();
    return subscribeToFixes((fix) => {
      if (deviceState.getState().inForeground) listener(fix);
    });
  },
  defineBackgroundTask(handler) {
    subscribeToFixes((fix) => {
      if (deviceState.getState().backgroundUpdatesRunning) handler([fix]).catch(logError);
    });
  },
  async startBackgroundUpdates() {
    requireLocationPermission();
    if (!deviceState.getState().inForeground) {
      throw new Error("Background updates cannot start while the app is in the background");
    }
    deviceState.setState({ backgroundUpdatesRunning: true });
  },
  async stopBackgroundUpdates() {
    deviceState.setState({ backgroundUpdatesRunning: false });
  },
};
