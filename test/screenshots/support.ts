import type { Page } from "@playwright/test";
import path from "node:path";

import { BUILD_DIRECTORY } from "../../scripts/paths";
import { test as endToEndTest, type Phone } from "../e2e/support";

export { buildTimestamp, expect, moveNorth } from "../e2e/support";
export type { Phone, TestOrganisation } from "../e2e/support";
export * from "../e2e/support/defaults";

const MAX_ATTEMPT_COUNT = 12;

/** Repeats the capture until two in a row are equal, so that sheets and images have settled. */
async function saveStableScreenshot(page: Page, filePath: string) {
  let previousImage: Buffer | undefined;
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const image = await page.screenshot({ path: filePath, animations: "disabled" });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

interface ScreenshotFixtures {
  /** Writes build/screenshots/<project>/<name>.png. The default phone is the newest. */
  capture: (name: string, phone?: Phone) => Promise<void>;
}

export const test = endToEndTest.extend<ScreenshotFixtures>({
  capture: ({ phones }, provide, { project }) =>
    provide(async (name, phone = phones.at(-1)) => {
      if (!phone) throw new Error(`capture("${name}") was called before openPhone`);
      const filePath = path.join(BUILD_DIRECTORY, "screenshots", project.name, `${name}.png`);
      await saveStableScreenshot(phone.page, filePath);
    }),
});
