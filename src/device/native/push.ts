import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { logError } from "@/lib/errorLog";

import type { PushService } from "../push";
import type { Unsubscribe } from "../types";
import { toPermissionStatus } from "./permissions";

/** The server names this channel in each message. */
const ALERT_CHANNEL_ID = "geofence-alerts";

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAlertChannel(displayName: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: displayName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function unregisterToken(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  // The library registers again at each start unless told not to. Its iOS module rejects this call.
  if (Platform.OS === "android") await Notifications.setAutoServerRegistrationEnabledAsync(false);
  await Notifications.unregisterForNotificationsAsync();
}

function subscribeToTokenChanges(listener: (token: string) => void): Unsubscribe {
  let subscribed = true;
  let lastNativeToken: unknown;
  // This event carries the native token, and also fires each time that token is fetched.
  const subscription = Notifications.addPushTokenListener((devicePushToken) => {
    if (devicePushToken.data === lastNativeToken) return;
    lastNativeToken = devicePushToken.data;
    Notifications.getExpoPushTokenAsync({ devicePushToken })
      .then((token) => {
        if (subscribed) listener(token.data);
      })
      .catch(logError);
  });
  return () => {
    subscribed = false;
    subscription.remove();
  };
}

export function createPushService(): PushService {
  const reportedNotificationIds = new Set<string>();
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    createAlertChannel,
    unregisterToken,
    subscribeToTokenChanges,
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },

    subscribeToNotificationTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        Notifications.clearLastNotificationResponse();
        if (reportedNotificationIds.has(identifier)) return;
        reportedNotificationIds.add(identifier);
        listener(content.data ?? {});
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
