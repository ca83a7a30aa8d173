/** Keeps Expo's command line from contacting the internet or opening its own windows. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};
