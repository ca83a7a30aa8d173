import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_API_PORT = 8000;

/** The part of `extra` in `app.config.ts` that the app reads. */
export interface BuildSettings {
  apiBaseUrl?: string;
  /** True for each platform whose build has a Google Maps key. */
  googleMapsEnabled?: Record<string, boolean>;
}

function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}

/** Returns the configured address or, in development, the API on the computer that runs Metro. */
export function getApiBaseUrl(): string {
  const { apiBaseUrl } = getBuildSettings();
  if (apiBaseUrl) return apiBaseUrl;

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost)
    throw new Error("API_BASE_URL was not set at build time, and no Metro host is known");
  return `http://${metroHost.replace(/:\d+$/, "")}:${DEVELOPMENT_API_PORT}`;
}

export function hasGoogleMapsKey(): boolean {
  return getBuildSettings().googleMapsEnabled?.[Platform.OS] ?? false;
}
