import type { PermissionStatus, Unsubscribe } from "./types";

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  /** Creates Android's channel for geofence alerts. Call it before `requestPermission`. */
  createAlertChannel(displayName: string): Promise<void>;
  requestPermission(): Promise<void>;
  /** Returns the Expo push token. Rejects when offline or when the build has no push credentials. */
  getToken(): Promise<string>;
  /** Invalidates the token, so that no further notification arrives. Rejects as `getToken` does. */
  unregisterToken(): Promise<void>;
  subscribeToTokenChanges(listener: (token: string) => void): Unsubscribe;
  /** Reports each tapped notification once, including one that started the app. */
  subscribeToNotificationTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
}
