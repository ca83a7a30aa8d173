import type { Position } from "@/lib/geometry";

import type { PermissionStatus, Unsubscribe } from "./types";

export interface LocationFix extends Position {
  /** Null when the system reports no valid accuracy. */
  accuracyM: number | null;
  timestampMs: number;
  /** Null where the system does not say. */
  mocked: boolean | null;
}

export interface LocationPermissions {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user granted only an approximate position. */
  precise: boolean;
  /** False when location is switched off for the whole phone. */
  servicesEnabled: boolean;
}

export interface LocationService {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Delivers high-accuracy fixes while the app is in the foreground. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
  /**
   * Must be called while the entry module loads, because a headless start renders nothing. Calls of
   * `handler` may overlap.
   */
  defineBackgroundTask(handler: (fixes: LocationFix[]) => Promise<void>): void;
  /** Starts or restarts the background task. Rejects unless the app is in the foreground. */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing when the task is not running. */
  stopBackgroundUpdates(): Promise<void>;
}
