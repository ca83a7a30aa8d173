import { expect, test } from "./support";
import { recordMorning, recordSkip, recordVisit } from "./workerDay";

test("today's route as a list and as a map", async ({ demo, openApi, openPhone, capture, t }) => {
  const api = await openApi(demo.worker);
  const [fourthStop, fifthStop] = await recordMorning(api);
  const phone = await openPhone(demo.worker);
  const { page } = phone;
  await phone.openTab(t("tabs.route"));
  await expect(page.getByText(t("route.estimates.fromPosition"))).toBeVisible();
  await capture("route-list");

  await phone.openTab(t("route.views.map"));
  await expect(page.getByRole("button", { name: t("route.showWholeRoute") })).toBeVisible();
  await capture("route-map");

  await recordSkip(api, fourthStop);
  await recordVisit(api, fifthStop, "11:35");
  await phone.restartApp();
  await phone.openTab(t("tabs.route"));
  await expect(page.getByText(t("route.status.skipped"))).toBeVisible();
  await page.getByText(t("route.estimates.fromPosition")).scrollIntoViewIfNeeded();
  await capture("route-list-all-statuses");
});

test("today's route without stops", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(await organisation.createWorker());
  await expect(phone.page.getByText(t("route.unscheduled.title"))).toBeVisible();
  await capture("home-no-route");

  await phone.openTab(t("tabs.route"));
  await expect(
    phone.page.getByRole("heading", { name: t("route.unscheduled.title") }),
  ).toBeVisible();
  await capture("route-empty");
});
