import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import path from "node:path";

import { BUILD_DIRECTORY } from "./scripts/paths";
import { getLaunchOptions } from "./test/e2e/support/chromium";
import { TIME_ZONE } from "./test/e2e/support/defaults";

export default defineConfig({
  testDir: "test/e2e",
  outputDir: path.join(BUILD_DIRECTORY, "test-results"),
  globalSetup: require.resolve("./test/e2e/support/globalSetup"),
  fullyParallel: true,
  // Each worker runs a browser and a server.
  workers: availableParallelism() > 1 ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: TIME_ZONE,
    screenshot: "only-on-failure",
  },
});
