import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import { takeConsoleMessages } from "@test/setup/consoleMessages";

import { locationService } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const library = jest.requireMock("expo-location");
const { getPermissions, watchFixes, defineBackgroundTask } = locationService;
const { startBackgroundUpdates, stopBackgroundUpdates } = locationService;
const GRANTED = { status: "granted", canAskAgain: true };
const NOTIFICATION = { title: "On duty", body: "Sharing your location" };
const removeWatch = jest.fn();
let taskRegistered: boolean;

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  taskRegistered = false;
  library.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  library.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
  library.hasStartedLocationUpdatesAsync.mockImplementation(async () => taskRegistered);
  library.startLocationUpdatesAsync.mockImplementation(async () => {
    await Promise.resolve();
    taskRegistered = true;
  });
  library.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!taskRegistered) throw new Error("Task not found");
    taskRegistered = false;
  });
});

function buildLocation({ accuracy = 12 as number | null, timestamp = 1000 } = {}) {
  return { coords: { latitude: 19.44, longitude: -99.14, accuracy }, timestamp };
}

async function convertLocation(location: object) {
  const listener = jest.fn();
  await watchFixes(listener);
  library.watchPositionAsync.mock.lastCall[1](location);
  return listener.mock.lastCall[0];
}

function runTask(body: object) {
  const [, executor] = jest.requireMock("expo-task-manager").defineTask.mock.lastCall;
  return executor({ data: null, error: null, ...body });
}

async function getStartOptions() {
  await startBackgroundUpdates(NOTIFICATION);
  return library.startLocationUpdatesAsync.mock.lastCall[1];
}

describe("permissions", () => {
  test("foreground, background and the phone's switch are reported separately", async () => {
    library.getBackgroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: false,
    });
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await getPermissions()).toEqual({
      foreground: "granted",
      background: "denied",
      precise: true,
      servicesEnabled: false,
    });
  });

  test("a refusal after which the system can ask again is undetermined", async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: true,
    });

    expect(await getPermissions()).toMatchObject({ foreground: "undetermined" });
  });

  test.each([{ android: { accuracy: "coarse" } }, { ios: { accuracy: "reduced" } }])(
    "a grant with %j is not precise",
    async (details) => {
      library.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

      expect(await getPermissions()).toMatchObject({ foreground: "granted", precise: false });
    },
  );
});

describe("watching", () => {
  test("requests recent high-accuracy fixes from a stationary phone", async () => {
    await watchFixes(jest.fn());

    expect(library.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: Location.Accuracy.High,
      timeInterval: 1000,
      distanceInterval: 0,
    });
  });

  test("an iOS fix has a whole timestamp and an unknown mock state", async () => {
    expect(await convertLocation(buildLocation({ timestamp: 1000.75 }))).toEqual({
      lat: 19.44,
      lng: -99.14,
      accuracyM: 12,
      timestampMs: 1000,
      mocked: null,
    });
  });

  test.each([true, false])("an Android fix keeps mocked: %s", async (mocked) => {
    expect(await convertLocation({ ...buildLocation(), mocked })).toMatchObject({ mocked });
  });

  test.each([null, -1, 0, NaN, Infinity])("accuracy %s is unknown", async (accuracy) => {
    expect(await convertLocation(buildLocation({ accuracy }))).toMatchObject({ accuracyM: null });
  });

  test("unsubscribing removes the watch", async () => {
    const unsubscribe = await watchFixes(jest.fn());
    unsubscribe();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });
});

describe("the background task", () => {
  test("is defined synchronously under the name that is started", async () => {
    defineBackgroundTask(jest.fn());
    const definedName = jest.mocked(TaskManager.defineTask).mock.lastCall?.[0];
    await startBackgroundUpdates(NOTIFICATION);

    expect([definedName, library.startLocationUpdatesAsync.mock.lastCall[0]]).toEqual([
      "location-tracking",
      "location-tracking",
    ]);
  });

  test("passes every deferred fix with its own timestamp", async () => {
    const handler = jest.fn();
    defineBackgroundTask(handler);

    await runTask({ data: { locations: [buildLocation(), buildLocation({ timestamp: 2000 })] } });

    expect(handler.mock.lastCall[0]).toMatchObject([{ timestampMs: 1000 }, { timestampMs: 2000 }]);
  });

  test("settles with its handler", async () => {
    defineBackgroundTask(() => Promise.reject(new Error("Storage is full")));

    await expect(runTask({ data: { locations: [buildLocation()] } })).rejects.toThrow(
      "Storage is full",
    );
  });

  test("logs an event that has an error and no data, without calling the handler", async () => {
    const handler = jest.fn();
    defineBackgroundTask(handler);

    await runTask({ error: { code: 1, message: "kCLErrorDenied" } });

    expect(takeConsoleMessages()).toEqual([expect.stringContaining("kCLErrorDenied")]);
    expect(handler).not.toHaveBeenCalled();
  });

  test("receives a fix every 30 seconds from a stationary phone", async () => {
    expect(await getStartOptions()).toMatchObject({ timeInterval: 30_000, distanceInterval: 0 });
  });

  test("defers fixes by time only", async () => {
    const options = await getStartOptions();

    expect([options.deferredUpdatesInterval, options.deferredUpdatesDistance]).toEqual([
      30_000,
      undefined,
    ]);
  });

  test("is configured so that iOS does not pause or suspend it", async () => {
    expect(await getStartOptions()).toMatchObject({
      accuracy: Location.Accuracy.High,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  test("runs in a foreground service that outlives the activity", async () => {
    expect((await getStartOptions()).foregroundService).toMatchObject({
      notificationTitle: "On duty",
      notificationBody: "Sharing your location",
      killServiceOnDestroy: false,
    });
  });

  test("does not start from the background", async () => {
    AppState.currentState = "background";

    await expect(startBackgroundUpdates(NOTIFICATION)).rejects.toThrow("only in the foreground");
    expect(taskRegistered).toBe(false);
  });

  test("restarts although it is already registered", async () => {
    await startBackgroundUpdates(NOTIFICATION);
    await startBackgroundUpdates(NOTIFICATION);

    expect(library.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test("is stopped once by two concurrent calls", async () => {
    await startBackgroundUpdates(NOTIFICATION);

    await Promise.all([stopBackgroundUpdates(), stopBackgroundUpdates()]);

    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test("is stopped by a call made while it starts", async () => {
    await Promise.all([startBackgroundUpdates(NOTIFICATION), stopBackgroundUpdates()]);

    expect(taskRegistered).toBe(false);
  });
});
