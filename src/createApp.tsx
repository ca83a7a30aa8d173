import { ExpoRoot } from "expo-router";
import type { ComponentProps, ComponentType } from "react";

import type { Services } from "@/features/session/services";
import { AppProviders } from "@/screens/Root/AppProviders";

const routeModules = require.context("../app", true, /\.tsx$/);

type RouterOptions = Omit<ComponentProps<typeof ExpoRoot>, "context">;

/** Returns the root component, for an entry point to register. */
export function createApp(services: Services): ComponentType<RouterOptions> {
  return function App(routerOptions) {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeModules} {...routerOptions} />
      </AppProviders>
    );
  };
}
