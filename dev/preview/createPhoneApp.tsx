import type { ComponentType } from "react";

import { defineLocationTask } from "@/background/locationTask";
import { createApp } from "@/createApp";
import { createServices } from "@/features/session/services";

import { createPreviewControls } from "./controls";
import { previewDevice } from "./device/previewDevice";
import { installPolyfills } from "./polyfills";
import { API_BASE_URL_KEY } from "./storageKeys";
import { SystemOverlay } from "./system/SystemOverlay";

const DEFAULT_API_BASE_URL = "http://127.0.0.1:8000";

export function createPhoneApp(): ComponentType {
  installPolyfills();
  const apiBaseUrl = localStorage.getItem(API_BASE_URL_KEY) ?? DEFAULT_API_BASE_URL;
  const services = createServices(previewDevice, apiBaseUrl);
  defineLocationTask(services);
  window.previewControls = createPreviewControls(services);

  const App = createApp(services);
  return function PhoneApp() {
    return <App wrapper={SystemOverlay} />;
  };
}
