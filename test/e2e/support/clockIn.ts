import { expect } from "@playwright/test";

import type { Phone } from "./Phone";

export async function clockIn({ page }: Phone) {
  await page.getByRole("button", { name: "Clock in" }).click();
  await expect(page.getByText("Inside your zone")).toBeVisible();
  await page.getByRole("button", { name: "Clock in" }).click();
  await expect(page.getByText("On duty")).toBeVisible();
}
