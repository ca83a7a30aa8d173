import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { COLORS_BY_SCHEME } from "@/theme/colors";

import createConfig from "../app.config";
import englishTexts from "../assets/locales/en.json";
import spanishTexts from "../assets/locales/es.json";
import lockFile from "../package-lock.json";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const RELEASE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: "production",
  API_BASE_URL: "https://api.example.com/",
  ANDROID_PACKAGE: "com.example.android",
  IOS_BUNDLE_ID: "com.example.ios",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  GOOGLE_SERVICES_FILE: "./google-services.json",
  EAS_PROJECT_ID: "project-id",
};

type XmlElement = { $: Record<string, string> };

function introspectConfig() {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT_DIRECTORY,
      encoding: "utf8",
      env: { ...process.env, ...RELEASE_ENVIRONMENT, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1" },
    },
  );
  if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
  return JSON.parse(stdout);
}

/** Gradle merges these into the app's manifest. */
function readLibraryPermissions() {
  return Object.keys(lockFile.packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

describe("a release build", () => {
  const config = introspectConfig();
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const getName = (element: XmlElement) => element.$["android:name"];

  function getMetadata(name: string) {
    const item = application["meta-data"].find((element: XmlElement) => getName(element) === name);
    return item.$["android:value"];
  }

  test("requests exactly the Android permissions that it needs", () => {
    const elements: XmlElement[] = manifest["uses-permission"];
    const blockedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
    const declaredNames = new Set([...elements.map(getName), ...readLibraryPermissions()]);

    expect([...declaredNames].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_LOCATION",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  test("declares the boot permission itself, which background location needs", () => {
    expect(config.android.permissions).toContain("android.permission.RECEIVE_BOOT_COMPLETED");
  });

  test("has exactly the iOS purpose strings that it needs", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      // A build phase of expo-dev-launcher removes this key from every non-debug build.
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("uses its own purpose strings instead of the libraries' defaults", () => {
    expect(ios.infoPlist).toMatchObject(englishTexts.ios);
  });

  test("translates every purpose string into Spanish", () => {
    expect(Object.keys(spanishTexts.ios)).toEqual(Object.keys(englishTexts.ios));
  });

  test("has location as its only iOS background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  test("is excluded from Android backup and device transfer", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("declares itself a monitoring tool to Google Play", () => {
    expect(getMetadata("isMonitoringTool")).toBe("enterprise_management");
  });

  test("raises the size limit of the record queue", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "200",
    });
  });

  test.each([
    ["colors", COLORS_BY_SCHEME.light],
    ["colorsNight", COLORS_BY_SCHEME.dark],
  ])("has Android %s that match the theme", (resourceName, { accent, background }) => {
    expect(android[resourceName].resources.color).toEqual(
      expect.arrayContaining([
        { $: { name: "colorAccent" }, _: accent },
        { $: { name: "splashscreen_background" }, _: background },
      ]),
    );
  });

  test("takes the Google Maps keys from the environment", () => {
    expect(getMetadata("com.google.android.geo.API_KEY")).toBe("android-key");
    expect(ios.infoPlist.GMSApiKey).toBe("ios-key");
    expect(config.extra.googleMapsEnabled).toEqual({ android: true, ios: true });
  });

  test("takes its identifiers and push settings from the environment", () => {
    expect(config).toMatchObject({
      android: { package: "com.example.android", googleServicesFile: "./google-services.json" },
      ios: { bundleIdentifier: "com.example.ios" },
      extra: { eas: { projectId: "project-id" } },
    });
  });

  test("stores the API address without its trailing slash", () => {
    expect(config.extra.apiBaseUrl).toBe("https://api.example.com");
  });
});

describe("the API address", () => {
  afterEach(() => jest.restoreAllMocks());

  function setEnvironment(variables: Record<string, string>) {
    jest.replaceProperty(process, "env", { NODE_ENV: "development", ...variables });
  }

  test.each<Record<string, string>>([
    { NODE_ENV: "production" },
    { EAS_BUILD_PROFILE: "preview" },
    { EAS_BUILD_PROFILE: "production" },
  ])("is required with %j", (variables) => {
    setEnvironment(variables);

    expect(createConfig).toThrow('API_BASE_URL must be an HTTPS URL in a release build, got ""');
  });

  test.each(["http://api.example.com", "api.example.com"])(
    "%s is refused in a release",
    (address) => {
      setEnvironment({ NODE_ENV: "production", API_BASE_URL: address });

      expect(createConfig).toThrow(`must be an HTTPS URL in a release build, got "${address}"`);
    },
  );

  test("is optional in development", () => {
    setEnvironment({});

    expect(createConfig().extra?.apiBaseUrl).toBeUndefined();
  });

  test("may use HTTP in development", () => {
    setEnvironment({ API_BASE_URL: "http://192.168.1.20:8000" });

    expect(createConfig().extra?.apiBaseUrl).toBe("http://192.168.1.20:8000");
  });

  test("needs a scheme in development too", () => {
    setEnvironment({ API_BASE_URL: "localhost:8000" });

    expect(createConfig).toThrow('must be an HTTP or HTTPS URL, got "localhost:8000"');
  });
});
