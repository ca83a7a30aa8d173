import type { PushService } from "@/device/push";

import type { AppProcess } from "./AppProcess";
import { type Phone, promptForPermission } from "./phone";

type NotificationData = Record<string, unknown>;

export function createPush(phone: Phone, appProcess: AppProcess) {
  const tokenChanges = appProcess.createEmitter<string>();
  const taps = appProcess.createEmitter<NotificationData>();
  const unreportedTaps: NotificationData[] = [];

  const service = {
    getPermission: appProcess.createNativeMethod(() => phone.permissions.push),
    createAlertChannel: appProcess.createNativeMethod(() => {}),
    requestPermission: appProcess.createNativeMethod(() => promptForPermission(phone, "push")),
    getToken: appProcess.createNativeMethod(() => {
      if (phone.airplaneMode) throw new Error("A push token needs a connection");
      return phone.pushToken;
    }),
    unregisterToken: appProcess.createNativeMethod(() => {}),
    subscribeToTokenChanges: tokenChanges.addListener,
    subscribeToNotificationTaps(listener) {
      unreportedTaps.splice(0).forEach((data) => listener(data));
      return taps.addListener(listener);
    },
  } satisfies PushService;

  const controls = {
    rotatePushToken(token: string) {
      phone.pushToken = token;
      tokenChanges.emitValue(token);
    },
    /** A tap before the app has subscribed is the tap that started the app. */
    tapNotification(data: NotificationData) {
      if (taps.listeners.size > 0) taps.emitValue(data);
      else unreportedTaps.push(data);
    },
  };

  return { service, controls };
}
