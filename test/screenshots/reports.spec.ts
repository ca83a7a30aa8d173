import type { Page } from "@playwright/test";

import type { Translate } from "@/locales/translator";

import { expect, test } from "./support";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

async function scrollBy(page: Page, offset: number) {
  await page.mouse.move(10, 400);
  await page.mouse.wheel(0, offset);
}

async function waitUntilLoaded(page: Page, t: Translate) {
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toHaveCount(0);
}

test("reports of the demo organisation", async ({ demo, openPhone, capture, t }) => {
  // One long test, because loading the demo organisation is expensive.
  test.slow();
  const phone = await openPhone(demo.supervisor);
  const { page } = phone;
  async function captureLoaded(name: string) {
    await waitUntilLoaded(page, t);
    await capture(name);
  }

  await test.step("attendance", async () => {
    await phone.openTab(t("tabs.reports"));
    await captureLoaded("reports-daily");
    await pressButton(page, t("reports.legend.title"));
    await capture("reports-flags");
    await pressButton(page, t("common.close"));
    await pressButton(page, `${t("reports.filters.users.title")}:`);
    await captureLoaded("reports-person-filter");
    await pressButton(page, t("common.close"));
    await phone.openTab(t("reports.periods.monthly"));
    await captureLoaded("reports-monthly");
    await scrollBy(page, 440);
    await capture("reports-monthly-rows");
    await phone.openTab(t("reports.periods.weekly"));
    await pressButton(page, t("reports.range.previous"));
    await captureLoaded("reports-weekly");
    await pressButton(page, "Diego Mora");
    await captureLoaded("reports-person-days");
    await pressButton(page, t("common.back"));
  });

  await test.step("visits", async () => {
    await phone.openTab(t("reports.tabs.visits"));
    await phone.openTab(t("reports.visits.outcomes.pending"));
    await captureLoaded("reports-visits-pending");
    await pressButton(page, `${t("reports.range.title")}:`);
    await capture("reports-range");
    await pressButton(page, t("reports.range.presets.weekly.previous"));
    await phone.openTab(t("reports.visits.outcomes.unvisited"));
    await captureLoaded("reports-visits");
    await pressButton(page, t("reports.visits.groupings.person"));
    await captureLoaded("reports-visits-by-person");
    await pressButton(page, t("common.back"));
    await pressButton(page, t("reports.visits.groupings.chain"));
    await captureLoaded("reports-visits-by-chain");
    await pressButton(page, "Mercadia");
    await page
      .getByRole("tab", { name: t("reports.visits.outcomes.visited"), exact: true })
      .click();
    await captureLoaded("reports-visits-of-chain");
    await pressButton(page, t("common.back"));
    await pressButton(page, t("common.back"));
  });

  await test.step("results", async () => {
    await phone.openTab(t("reports.tabs.answers"));
    await pressButton(page, "Competitor activity");
    await capture("reports-results-sources");
    await page.getByRole("radio", { name: "Shelf audit" }).click();
    await captureLoaded("reports-results");
    await scrollBy(page, 900);
    await capture("reports-results-products");
    await pressButton(page, "Shelf photos");
    await expect(page.getByRole("img").nth(11)).toBeAttached();
    await captureLoaded("reports-gallery");
    await pressButton(page, t("common.back"));
    await pressButton(page, "Cola 600 ml");
    await captureLoaded("reports-responses");
    await pressButton(page, t("common.back"));
    await pressButton(page, "Shelf audit");
    await page.getByRole("radio", { name: "Store manager survey" }).click();
    await waitUntilLoaded(page, t);
    await page.getByText("Is there anything else").scrollIntoViewIfNeeded();
    await capture("reports-results-survey");
  });

  await test.step("export", async () => {
    await pressButton(page, t("reportExport.title"));
    await capture("export");
    await scrollBy(page, 900);
    await capture("export-period");
    await phone.network.stallRequests("GET /exports");
    await pressButton(page, t("reportExport.title"));
    await expect(page.getByRole("button", { name: t("common.cancel") })).toBeVisible();
    await capture("export-progress");
    await phone.network.restoreRequests();
    await expect(page.getByText(t("reportExport.ready"))).toBeVisible();
    await capture("export-ready");
  });

  await test.step("my hours", async () => {
    const workerPhone = await openPhone(demo.worker);
    await workerPhone.openPath("/my-hours");
    await pressButton(workerPhone.page, t("reports.range.previous"));
    await waitUntilLoaded(workerPhone.page, t);
    await capture("my-hours");
  });
});

test("reports, loading, empty, offline and failed", async ({
  organisation,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page, network } = phone;
  await network.stallRequests("GET /reports");
  await phone.openTab(t("tabs.reports"));
  await capture("reports-loading");

  await network.restoreRequests();
  await expect(page.getByText(t("reports.noData.title"))).toBeVisible();
  await capture("reports-empty");

  await phone.openTab(t("reports.tabs.answers"));
  await expect(page.getByText(t("reports.sources.empty.title"))).toBeVisible();
  await capture("reports-results-empty");

  await phone.setAirplaneMode(true);
  await phone.openTab(t("reports.tabs.visits"));
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("reports-offline");
  await phone.openTab(t("reports.tabs.attendance"));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("reports-stale");

  await phone.setAirplaneMode(false);
  await network.failRequests("GET /exports");
  await pressButton(page, t("reportExport.title"));
  await pressButton(page, /16 mar$/i);
  await expect(page.getByText(t("reportExport.failed"))).toBeVisible();
  await capture("export-failed");
});
