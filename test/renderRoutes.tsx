import { focusManager } from "@tanstack/react-query";
import { act, renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";

import type { User } from "@/api/generated";
import { AppProviders } from "@/screens/Root/AppProviders";

import { flushPendingWork } from "./advanceTime";
import { createTestServices, signInUser, type TestServiceOptions } from "./startSession";

export interface RenderOptions extends TestServiceOptions {
  /** Signed in before the first render. Without it, the app starts from the device's storage. */
  user?: User;
  path?: string;
}

// Jest computes no layout, but maps and charts draw nothing until they know their size.
View.prototype.componentDidMount = function reportLayout() {
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
};

afterEach(() => focusManager.setFocused(undefined));

export async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  { user, path = "/", ...serviceOptions }: RenderOptions,
) {
  const context = createTestServices(serviceOptions);
  const useStarted = create(() => false);

  function Wrapper({ children }: { children: ReactNode }) {
    return useStarted() && <AppProviders services={context.services}>{children}</AppProviders>;
  }

  // `renderRouter` discards pending timers, so the session starts after it and before the app.
  const view = renderRouter(routes, { initialUrl: path, wrapper: Wrapper });
  if (user) await signInUser(context.services, user);
  act(() => useStarted.setState(true));
  await flushPendingWork();

  return {
    ...context,
    session: context.services.sessionManager.state.getState().session,
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    /** Kills the app's process, and starts the app again on the same phone. */
    restartApp(restartPath = "/") {
      const device = context.device.restart();
      view.unmount();
      return renderRoutes(routes, { device, path: restartPath });
    },
  };
}
