import { expect, test } from "./support";
import { recordMorning } from "./workerDay";
import { createVisitSteps } from "../e2e/support/visitSteps";

const LONG_NAME = "Supermercado y Farmacia Nuestra Señora de Guadalupe Insurgentes Sur";

test("store search and detail", async ({ demo, openApi, openPhone, capture, t }) => {
  const [nextStop] = await recordMorning(await openApi(demo.worker));
  const phone = await openPhone(demo.worker);
  const { page } = phone;
  const { openRow, pressButton } = createVisitSteps(phone, t);
  await phone.openTab(t("tabs.stores"));
  await expect(page.getByText(t("stores.nearestFirst"))).toBeVisible();
  await expect(page.getByText(t("stores.stop", { number: 4 }), { exact: true })).toBeVisible();
  await capture("stores");

  await pressButton(t("stores.filters.chain"));
  await expect(page.getByRole("radio", { name: "Mercadia" })).toBeInViewport();
  await capture("stores-filter-sheet");
  await page.getByRole("radio", { name: "Mercadia" }).click();
  await capture("stores-filtered");

  await page.getByRole("searchbox").fill("zzzz");
  await expect(page.getByText(t("common.noMatches.title"))).toBeVisible();
  await capture("stores-no-matches");
  await pressButton(t("stores.filters.clear"));

  await page.getByRole("searchbox").fill("obregn");
  await expect(page.getByText(t("stores.nearestFirst"))).toBeVisible();
  await capture("stores-close-matches");

  await openRow(nextStop.storeName);
  await expect(page.getByText(t("stores.detail.fromYou"))).toBeVisible();
  await capture("store-detail");
});

test("stores loading, failed and empty", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone();
  const { pressButton, getButton } = createVisitSteps(phone, t);
  await phone.network.failRequests("GET /stores");
  await phone.signIn(await organisation.createWorker());
  await phone.openTab(t("tabs.stores"));
  await expect(getButton(t("common.retry"))).toBeVisible();
  await capture("stores-error");

  await phone.network.stallRequests("GET /stores");
  await pressButton(t("common.retry"));
  await capture("stores-loading");

  await phone.network.restoreRequests();
  await expect(phone.page.getByText(t("stores.empty.title"))).toBeVisible();
  await capture("stores-empty");
});

test("a long store name without map or position", async ({
  organisation,
  openPhone,
  capture,
  t,
}) => {
  const { id } = await organisation.createStore({ name: LONG_NAME });
  const phone = await openPhone(await organisation.createWorker(), {
    locationPermission: "denied",
    mapAvailable: false,
  });
  await phone.openTab(t("tabs.stores"));
  await expect(phone.page.getByText(t("stores.byName"))).toBeVisible();
  await capture("stores-by-name");

  await phone.page.getByRole("button", { name: LONG_NAME }).click();
  await expect(phone.page.getByText(t("stores.detail.unplannedNote"))).toBeVisible();
  await capture("store-detail-unplanned");

  await organisation.api.updateStore({ path: { id }, body: { active: false } });
  await phone.restartApp();
  await phone.openPath(`/store/${id}`);
  await expect(phone.page.getByText(t("stores.detail.deactivated.title"))).toBeVisible();
  await capture("store-detail-deactivated");

  await phone.openPath("/store/unknown");
  await expect(phone.page.getByText(t("stores.detail.notFound"))).toBeVisible();
  await capture("store-detail-not-found");
});
