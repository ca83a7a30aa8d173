import Constants from "expo-constants";

import type { BuildSettings } from "@/device/native/buildSettings";

/** Sets the app configuration that expo-constants reports. */
export function setExpoConfig(config: { extra?: BuildSettings; hostUri?: string }) {
  Object.defineProperty(Constants, "expoConfig", { value: config, configurable: true });
}
