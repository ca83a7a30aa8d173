/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { test as base, expect } from "@playwright/test";

import type { Api, User } from "@/api/generated";
import { createTranslator, type Translate } from "@/locales/translator";
import demoUsers from "@dev/demo-data/users.json";
import type { DeviceState } from "@dev/preview/device/deviceState";
import { API_BASE_URL_KEY, DEVICE_STATE_KEY } from "@dev/preview/storageKeys";

import { recordConsoleProblems } from "./consoleProblems";
import { DEMO_START_TIME, INSIDE_ZONE, START_TIME } from "./defaults";
import { Phone } from "./Phone";
import { TestClock } from "./TestClock";
import { createUserApi, TestOrganisation } from "./TestOrganisation";
import { TestServer } from "./TestServer";

const ADMIN_EMAIL = "marta@example.com";

type Login = Pick<User, "email">;

interface TestFixtures {
  /** Starts on `TODAY` at `START_TIME`, on a server without data. */
  clock: TestClock;
  /** An organisation that has only its admin. */
  organisation: TestOrganisation;
  /** The demo organisation with its history, at `DEMO_START_TIME`. It excludes `organisation`. */
  demo: { organisation: TestOrganisation; worker: User; supervisor: User; admin: User };
  /** Returns an API client that is signed in as `user`. */
  openApi: (user: Login) => Promise<Api>;
  /** Starts the app on a new phone, signed in if `user` is given. */
  openPhone: (user?: Login, deviceState?: Partial<DeviceState>) => Promise<Phone>;
  /** The phones that the test has opened, oldest first. */
  phones: Phone[];
  /** Overrides of the preview's defaults, whose position suits only the demo organisation. */
  defaultDeviceState: Partial<DeviceState>;
  /** Translates into the language of the project's phones. */
  t: Translate;
}

function getDemoUser(email: string) {
  return demoUsers.find((user) => user.email === email) as User;
}

function buildStorageState(origin: string, apiBaseUrl: string, state: Partial<DeviceState>) {
  const localStorage = [
    { name: API_BASE_URL_KEY, value: apiBaseUrl },
    { name: DEVICE_STATE_KEY, value: JSON.stringify({ state }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await TestServer.start();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  t: ({ locale }, provide) => provide(createTranslator("system", [String(locale)]).t),

  clock: async ({ server }, provide) => {
    await server.deleteAllData();
    const clock = new TestClock(server);
    await clock.setTime(START_TIME);
    await provide(clock);
  },

  openApi: ({ server, clock }, provide) =>
    provide((user) => createUserApi(server.url, clock, user.email)),

  defaultDeviceState: ({}, provide) => provide({}),

  organisation: async ({ server, openApi, defaultDeviceState }, provide) => {
    defaultDeviceState.position = INSIDE_ZONE;
    await server.createOrganisation(ADMIN_EMAIL);
    const api = await openApi({ email: ADMIN_EMAIL });
    await provide(new TestOrganisation(api, (await api.getCurrentUser()).data));
  },

  demo: async ({ server, clock, openApi }, provide) => {
    await clock.setTime(DEMO_START_TIME);
    await server.loadDemoOrganisation();
    const admin = getDemoUser(ADMIN_EMAIL);
    await provide({
      organisation: new TestOrganisation(await openApi(admin), admin),
      worker: getDemoUser("lucia@example.com"),
      supervisor: getDemoUser("carlos@example.com"),
      admin,
    });
  },

  phones: ({}, provide) => provide([]),

  openPhone: async ({ browser, baseURL, server, clock, phones, defaultDeviceState }, provide) => {
    const consoleProblems: string[] = [];

    await provide(async (user, deviceState) => {
      const initialState = { ...defaultDeviceState, ...deviceState };
      const storageState = buildStorageState(String(baseURL), server.url, initialState);
      const context = await browser.newContext({ storageState });
      recordConsoleProblems(context, consoleProblems);
      await clock.attachBrowserClock(context.clock);
      // A development bundle connects to Metro, which is not running.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});

      const phone = new Phone(await context.newPage(), server.url);
      phones.push(phone);
      await phone.restartApp();
      if (user) await phone.signIn(user);
      await phone.waitForStartScreen();
      return phone;
    });

    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(consoleProblems, "console errors, warnings and uncaught exceptions").toEqual([]);
  },
});
