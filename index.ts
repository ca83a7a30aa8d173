import "@/polyfills";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { defineLocationTask } from "@/background/locationTask";
import { createApp } from "@/createApp";
import { createNativeDevice } from "@/device/native";
import { getApiBaseUrl } from "@/device/native/buildSettings";
import { createServices } from "@/features/session/services";
import { logError } from "@/lib/errorLog";

// The root layout hides the splash screen once the fonts and the stored session have loaded.
preventAutoHideAsync().catch(logError);

const apiBaseUrl = getApiBaseUrl();
const services = createServices(createNativeDevice(apiBaseUrl), apiBaseUrl);

defineLocationTask(services);
registerRootComponent(createApp(services));
