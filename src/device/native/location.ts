import { Mutex } from "async-mutex";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { SECOND_MS } from "@/lib/dates";
import { logError } from "@/lib/errorLog";
import { COLORS_BY_SCHEME } from "@/theme/colors";

import type { LocationFix, LocationService } from "../location";
import { isInForeground } from "./appState";
import { toPermissionStatus } from "./permissions";

/** The system stores this name with a running task, so it must stay the same across releases. */
const TASK_NAME = "location-tracking";
const BACKGROUND_FIX_INTERVAL_MS = 30 * SECOND_MS;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  // Declining Android's "improve accuracy" dialog would reject the watch, although GPS works.
  mayShowUserSettingsDialog: false,
};

/**
 * Android delivers a fix only when both the time and the distance have passed, and iOS ignores the
 * time. The task therefore receives frequent fixes, and its handler decides which become pings.
 */
const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: BACKGROUND_FIX_INTERVAL_MS,
  // When omitted, Android uses 50 m.
  distanceInterval: 0,
  deferredUpdatesInterval: BACKGROUND_FIX_INTERVAL_MS,
  // When omitted, iOS uses true, contrary to the library's documentation.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const taskMutex = new Mutex();

function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  const accuracyM = coords.accuracy ?? 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Number.isFinite(accuracyM) && accuracyM > 0 ? accuracyM : null,
    timestampMs: Math.floor(timestamp),
    mocked: mocked ?? null,
  };
}

export const locationService: LocationService = {
  async getPermissions() {
    const [foreground, background, servicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toPermissionStatus(foreground),
      background: toPermissionStatus(background),
      precise: foreground.android?.accuracy !== "coarse" && foreground.ios?.accuracy !== "reduced",
      servicesEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },

  defineBackgroundTask(handler) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      async ({ data, error }) => {
        if (error) logError(error);
        // Android keeps timers and requests running only until this promise settles.
        if (data?.locations) await handler(data.locations.map(toLocationFix));
      },
    );
  },

  startBackgroundUpdates({ title, body }) {
    return taskMutex.runExclusive(async () => {
      if (!isInForeground()) throw new Error("Location updates can start only in the foreground");
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...BACKGROUND_OPTIONS,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: COLORS_BY_SCHEME.light.accent,
          killServiceOnDestroy: false,
        },
      });
    });
  },

  stopBackgroundUpdates() {
    return taskMutex.runExclusive(async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    });
  },
};
