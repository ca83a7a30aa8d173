import type { ExpoConfig } from "expo/config";

import englishTexts from "./assets/locales/en.json";
import { version } from "./package.json";
import type { BuildSettings } from "./src/device/native/buildSettings";

const DEFAULT_APP_ID = "app.vereda.mobile";
const ACCENT_COLOR = "#2747D4";
const NOTIFICATION_ICON = "./assets/notification-icon.png";
const PERMISSION_TEXTS = englishTexts.ios;

/** Libraries or Expo's template declare these, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  ["./plugins/withAndroidAccentColor", { light: ACCENT_COLOR, dark: "#93A7FF" }],
  "./plugins/withAsyncStorageSize",
  "./plugins/withMonitoringToolFlag",
  "./plugins/withoutAndroidDataTransfer",
  "./plugins/withoutBackgroundFetch",
  "expo-router",
  ["expo-localization", { supportedLocales: ["en", "es"] }],
  ["expo-notifications", { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
  [
    "expo-location",
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission:
        PERMISSION_TEXTS.NSLocationAlwaysAndWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  [
    "expo-camera",
    {
      cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    "expo-image-picker",
    {
      photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
      cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash-light.png",
      imageWidth: 96,
      backgroundColor: "#F8F7F4",
      dark: { image: "./assets/splash-dark.png", backgroundColor: "#0E1016" },
    },
  ],
];

/** Expo sets `NODE_ENV` when it bundles a release. The EAS profile is known before compilation. */
function isReleaseBuild(): boolean {
  return (
    process.env.NODE_ENV === "production" ||
    ["preview", "production"].includes(process.env.EAS_BUILD_PROFILE ?? "")
  );
}

function readApiBaseUrl(): string | undefined {
  const address = process.env.API_BASE_URL ?? "";
  if (!address && !isReleaseBuild()) return undefined;

  const url = URL.canParse(address) ? new URL(address) : null;
  if (isReleaseBuild() && url?.protocol !== "https:") {
    throw new Error(`API_BASE_URL must be an HTTPS URL in a release build, got "${address}"`);
  }
  if (url?.protocol !== "https:" && url?.protocol !== "http:") {
    throw new Error(`API_BASE_URL must be an HTTP or HTTPS URL, got "${address}"`);
  }
  return url.origin + url.pathname.replace(/\/+$/, "");
}

function readBuildSettings(): BuildSettings {
  return {
    apiBaseUrl: readApiBaseUrl(),
    googleMapsEnabled: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
    },
  };
}

export default function createConfig(): ExpoConfig {
  return {
    name: "Vereda",
    slug: "vereda",
    scheme: "vereda",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: ACCENT_COLOR,
    icon: "./assets/icon.png",
    locales: { en: "./assets/locales/en.json", es: "./assets/locales/es.json" },
    ios: {
      bundleIdentifier: process.env.IOS_BUNDLE_ID || DEFAULT_APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: process.env.ANDROID_PACKAGE || DEFAULT_APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon-monochrome.png",
        backgroundColor: ACCENT_COLOR,
      },
      // Each background fix is delivered by a persisted job, which crashes without this permission.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ...PLUGINS,
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: { ...readBuildSettings(), eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  };
}
