import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { takeConsoleMessages } from "@test/setup/consoleMessages";

import type { PushService } from "../push";
import { createPushService } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.requireMock("expo-notifications");
const TAP = {
  notification: { request: { identifier: "1", content: { data: { userId: "ana" } } } },
};
const events = new EventEmitter();
const listener = jest.fn();
let push: PushService;

function createSubscriber(eventName: string) {
  return (callback: () => void) => {
    events.on(eventName, callback);
    return { remove: () => events.off(eventName, callback) };
  };
}

/** Like the library, this emits the token event whenever it has to fetch the native token. */
async function getExpoPushToken(options?: { devicePushToken: { data: string } }) {
  const nativeToken = options?.devicePushToken ?? { data: "first" };
  if (!options) events.emit("token", nativeToken);
  return { data: `ExponentPushToken[${nativeToken.data}]` };
}

async function emitNativeToken(data: string) {
  events.emit("token", { data });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.resetAllMocks();
  events.removeAllListeners();
  library.addPushTokenListener.mockImplementation(createSubscriber("token"));
  library.addNotificationResponseReceivedListener.mockImplementation(createSubscriber("tap"));
  library.getExpoPushTokenAsync.mockImplementation(getExpoPushToken);
  push = createPushService();
});

test("a notification that arrives in the foreground is shown", async () => {
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("the denied status that Android 13 reports before its first prompt is undetermined", async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });

  expect(await push.getPermission()).toBe("undetermined");
});

test("the alert channel is created on Android only, with high importance", async () => {
  await push.createAlertChannel("Zone alerts");

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [["geofence-alerts", { name: "Zone alerts", importance: 6 }]],
      ios: [],
    }),
  );
});

test("the token is the Expo push token", async () => {
  expect(await push.getToken()).toBe("ExponentPushToken[first]");
});

test("a rotated native token is reported as an Expo push token", async () => {
  push.subscribeToTokenChanges(listener);

  await emitNativeToken("second");

  expect(listener.mock.calls).toEqual([["ExponentPushToken[second]"]]);
});

test("fetching the token inside the change listener does not loop", async () => {
  push.subscribeToTokenChanges(listener.mockImplementationOnce(push.getToken));

  await emitNativeToken("first");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a token that resolves after unsubscribing is not reported", async () => {
  const unsubscribe = push.subscribeToTokenChanges(listener);
  const conversion = emitNativeToken("second");

  unsubscribe();
  await conversion;

  expect(listener).not.toHaveBeenCalled();
});

test("a rotation while offline is logged", async () => {
  library.getExpoPushTokenAsync.mockRejectedValue(new Error("Network request failed"));
  push.subscribeToTokenChanges(listener);

  await emitNativeToken("second");

  expect(takeConsoleMessages()).toEqual([expect.stringContaining("Network request failed")]);
});

test("unregistering invalidates the token and removes delivered notifications", async () => {
  await push.unregisterToken();

  expect(library.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("unregistering disables automatic registration where the library supports it", async () => {
  await push.unregisterToken();

  expect(library.setAutoServerRegistrationEnabledAsync.mock.calls).toEqual(
    Platform.select({ android: [[false]], ios: [] }),
  );
});

test("a tap reports the notification's data", () => {
  push.subscribeToNotificationTaps(listener);

  events.emit("tap", TAP);

  expect(listener.mock.calls).toEqual([[{ userId: "ana" }]]);
});

test("the tap that started the app is reported on subscribing", () => {
  library.getLastNotificationResponse.mockReturnValue(TAP);

  push.subscribeToNotificationTaps(listener);

  expect(listener.mock.calls).toEqual([[{ userId: "ana" }]]);
});

test("a tap is reported once across its event and later subscriptions", () => {
  library.getLastNotificationResponse.mockReturnValue(TAP);

  const unsubscribe = push.subscribeToNotificationTaps(listener);
  events.emit("tap", TAP);
  unsubscribe();
  push.subscribeToNotificationTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
