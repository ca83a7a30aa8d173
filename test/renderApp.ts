import { getMockContext } from "expo-router/testing-library";
import path from "node:path";

import { type RenderOptions, renderRoutes } from "./renderRoutes";

const APP_DIRECTORY = path.join(__dirname, "../app");

const routeModules = getMockContext(APP_DIRECTORY);
export const ROUTE_FILE_NAMES = routeModules.keys();

// Loads every route while this module is imported, so that transforms run outside test timeouts.
ROUTE_FILE_NAMES.forEach((fileName) => routeModules(fileName));

/** Renders the whole app on a fake device and a fake server. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoutes(APP_DIRECTORY, options);
}
