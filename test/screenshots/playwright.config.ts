import { defineConfig } from "@playwright/test";

import endToEndConfig from "../../playwright.config";

export default defineConfig(endToEndConfig, {
  testDir: ".",
  projects: [
    {
      name: "light-en",
      use: { colorScheme: "light", locale: "en-GB", viewport: { width: 390, height: 844 } },
    },
    {
      name: "dark-es",
      use: { colorScheme: "dark", locale: "es-MX", viewport: { width: 320, height: 640 } },
    },
  ],
});
