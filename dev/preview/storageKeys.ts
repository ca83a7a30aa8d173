/** The `localStorage` keys that end-to-end tests fill before the preview starts. */
export const API_BASE_URL_KEY = "preview/apiBaseUrl";
export const DEVICE_STATE_KEY = "preview/deviceState";
