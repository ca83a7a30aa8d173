import { getMockContext } from "expo-router/testing-library";
import path from "node:path";

import { type RenderOptions, renderRoutes } from "./renderRoutes";

const APP_DIRECTORY = path.join(__dirname, "../app");

// Loads every route while this module is imported, so that transforms run outside test timeouts.
const routeModules = getMockContext(APP_DIRECTORY);
routeModules.keys().forEach((fileName) => routeModules(fileName));

/** Renders the whole app on a fake device and a fake server. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoutes(APP_DIRECTORY, options);
}
