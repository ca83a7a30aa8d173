import type { PushService } from "@/device/push";

import { deviceState, subscribeToDeviceValue } from "./deviceState";
import { getPermission, requestPermission } from "./permissions";

type NotificationData = Record<string, unknown>;

const tapListeners = new Set<(data: NotificationData) => void>();
const unreportedTaps: NotificationData[] = [];

/** Without a listener the tap is kept for the first one, like a tap that starts the app. */
export function tapNotification(data: NotificationData): void {
  if (tapListeners.size === 0) unreportedTaps.push(data);
  for (const listener of tapListeners) listener(data);
}

function requireNetwork(): void {
  if (deviceState.getState().airplaneMode) {
    throw new Error("The push service is unreachable in airplane mode");
  }
}

export const push: PushService = {
  getPermission: async () => getPermission("notifications"),
  // Channels exist only on Android.
  createAlertChannel: async () => {},
  requestPermission: () => requestPermission("notifications"),
  async getToken() {
    requireNetwork();
    const pushToken =
      deviceState.getState().pushToken ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    deviceState.setState({ pushToken });
    return pushToken;
  },
  async unregisterToken() {
    requireNetwork();
    deviceState.setState({ pushToken: null });
  },
  subscribeToTokenChanges(listener) {
    return subscribeToDeviceValue("pushToken", (token) => {
      if (token !== null) listener(token);
    });
  },
  subscribeToNotificationTaps(listener) {
    tapListeners.add(listener);
    for (const data of unreportedTaps.splice(0)) listener(data);
    return () => tapListeners.delete(listener);
  },
};
