import type { User } from "@/api/generated";
import { createServices, type Services } from "@/features/session/services";
import type { FakeServer } from "@dev/fake-server/FakeServer";

import { flushPendingWork } from "./advanceTime";
import { PASSWORD, WORKER } from "./factories";
import { createFakeDevice, type FakeDevice } from "./fakeDevice";
import { API_BASE_URL } from "./testServer";

export interface TestServiceOptions {
  /** Ignored when `device` is given, since a device is created for one server. */
  server?: FakeServer;
  device?: FakeDevice;
}

/** Builds the app's services without React. Nobody is signed in yet. */
export function createTestServices({
  server,
  device = createFakeDevice(server),
}: TestServiceOptions = {}) {
  return { server: device.server, device, services: createServices(device, API_BASE_URL) };
}

/** Signs `user` in, lets the work that this starts complete, and returns the session. */
export async function signInUser({ sessionManager }: Services, user: User) {
  await sessionManager.signIn({ email: user.email, password: PASSWORD });
  await flushPendingWork();
  return sessionManager.state.getState().session!;
}

export async function startSession({
  user = WORKER,
  ...options
}: TestServiceOptions & { user?: User } = {}) {
  const context = createTestServices(options);
  return { ...context, session: await signInUser(context.services, user) };
}

/** Kills the process of `device`, and restores the stored session, if any, in a new one. */
export async function restartSession(device: FakeDevice) {
  const context = createTestServices({ device: device.restart() });
  const session = await context.services.sessionManager.restoreSession();
  await flushPendingWork();
  return { ...context, session };
}
