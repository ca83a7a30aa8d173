import { act } from "react";

import type { LocationFix, LocationService } from "@/device/location";
import { buildFix } from "@test/factories";

import type { AppProcess } from "./AppProcess";
import { type Phone, promptForPermission } from "./phone";

export function createLocation(phone: Phone, appProcess: AppProcess) {
  const watchers = appProcess.createEmitter<LocationFix>();
  let backgroundTask: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  function requirePermission() {
    const status = phone.permissions.foregroundLocation;
    if (status !== "granted") throw new Error(`The location permission is ${status}`);
  }

  function readForegroundFix() {
    const { fix, inForeground, locationServicesEnabled } = phone;
    return fix && inForeground && locationServicesEnabled ? buildFix(fix) : null;
  }

  const service = {
    getPermissions: appProcess.createNativeMethod(() => ({
      foreground: phone.permissions.foregroundLocation,
      background: phone.permissions.backgroundLocation,
      precise: phone.preciseLocation,
      servicesEnabled: phone.locationServicesEnabled,
    })),
    requestForegroundPermission: appProcess.createNativeMethod(() =>
      promptForPermission(phone, "foregroundLocation"),
    ),
    requestBackgroundPermission: appProcess.createNativeMethod(() =>
      promptForPermission(phone, "backgroundLocation"),
    ),
    watchFixes: appProcess.createNativeMethod((listener: (fix: LocationFix) => void) => {
      requirePermission();
      queueMicrotask(() => {
        const fix = readForegroundFix();
        if (fix && watchers.listeners.has(listener)) listener(fix);
      });
      return watchers.addListener(listener);
    }),
    defineBackgroundTask(handler) {
      backgroundTask = handler;
    },
    startBackgroundUpdates: appProcess.createNativeMethod(() => {
      requirePermission();
      if (!phone.inForeground) throw new Error("Location updates cannot start in the background");
      phone.backgroundUpdatesRunning = true;
    }),
    stopBackgroundUpdates: appProcess.createNativeMethod(() => {
      phone.backgroundUpdatesRunning = false;
    }),
  } satisfies LocationService;

  const controls = {
    /** Reports a fix to the foreground watchers, now and when one starts. Null is no signal. */
    setFix(overrides: Partial<LocationFix> | null) {
      phone.fix = overrides;
      const fix = readForegroundFix();
      if (fix) watchers.emitValue(fix);
    },
    /** Runs the background task to completion. Does nothing unless updates are running. */
    async deliverBackgroundFixes(fixes: Partial<LocationFix>[]) {
      if (!phone.backgroundUpdatesRunning) return;
      await act(async () => {
        if (!backgroundTask) throw new Error("defineBackgroundTask was not called in this process");
        await backgroundTask(fixes.map((overrides) => buildFix(overrides)));
      });
    },
    countFixWatchers: () => watchers.listeners.size,
  };

  return { service, controls };
}
