import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { flushPendingWork } from "./advanceTime";
import { ADMIN } from "./factories";
import { renderApp } from "./renderApp";
import type { TestServiceOptions } from "./startSession";

/** Opens `/admin/<path>` on top of Manage, which is where going back then leads. */
export async function renderAdminScreen(path: string, options: TestServiceOptions = {}) {
  const app = await renderApp({ user: ADMIN, path: "/manage", ...options });
  act(() => router.push(`/admin/${path}`));
  await flushPendingWork();
  return app;
}
