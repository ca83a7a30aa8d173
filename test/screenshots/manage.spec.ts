import { expect, test } from "./support";
import { fillField, getButton, openCatalogue } from "../e2e/support/adminSteps";

test("Manage and its lists, in a new organisation", async ({
  organisation,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await expect(page.getByText(t("manage.setup.zones.prompt"))).toBeVisible();
  await capture("manage-setup");

  for (const [catalogue, area] of [
    ["zones", "zones"],
    ["stores", "storeEditor"],
    ["products", "products"],
  ] as const) {
    await openCatalogue(phone, t, catalogue);
    await expect(page.getByText(t(`${area}.list.emptyTitle`))).toBeVisible();
    await capture(`admin-${catalogue}-empty`);
    await getButton(phone, t("common.back")).click();
  }

  await phone.network.stallRequests("GET /users");
  await openCatalogue(phone, t, "users");
  await capture("admin-list-loading");
  await phone.network.restoreRequests();

  await page.getByRole("searchbox").fill("nobody");
  await expect(page.getByText(t("common.noMatches.title"))).toBeVisible();
  await capture("admin-list-no-matches");

  await page.getByRole("searchbox").clear();
  await page.getByRole("tab", { name: t("manage.list.deactivated") }).click();
  await expect(page.getByText(t("manage.list.noneDeactivated.title"))).toBeVisible();
  await capture("admin-list-none-deactivated");

  await phone.setAirplaneMode(true);
  await page.getByRole("searchbox").fill("offline");
  await expect(getButton(phone, t("common.retry"))).toBeVisible();
  await capture("admin-list-offline");
});

test("Manage and its lists, in a working organisation", async ({ demo, openPhone, capture, t }) => {
  const phone = await openPhone(demo.admin);
  const { page } = phone;
  await phone.openTab(t("tabs.manage"));
  await getButton(phone, t("manage.settings.title")).scrollIntoViewIfNeeded();
  await capture("manage");

  for (const [catalogue, rowText, readyLabel] of [
    ["users", "@example.com", t("users.save")],
    ["zones", "Roma–Condesa", t("zones.save")],
    ["stores", "·", t("storeEditor.save")],
    ["products", "SKU", t("products.image.label")],
  ] as const) {
    await openCatalogue(phone, t, catalogue);
    const row = page.getByRole("button", { name: rowText }).first();
    await expect(row).toBeVisible();
    await capture(`admin-${catalogue}`);

    await row.click();
    await expect(page.getByLabel(readyLabel).or(page.getByAltText(readyLabel))).toBeVisible();
    await capture(`admin-${catalogue}-edit`);
    await getButton(phone, t("common.back")).click();
    await expect(row).toBeVisible();
    await getButton(phone, t("common.back")).click();
  }
});

test("organisation settings", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(organisation.admin);
  const { page, network } = phone;
  await expect(page.getByText(t("manage.setup.title"))).toBeVisible();
  await network.stallRequests("GET /organisation");
  await getButton(phone, t("manage.settings.title")).click();
  await capture("admin-editor-loading");

  await network.restoreRequests();
  const timezoneField = page.getByRole("button", { name: /M[eé]xico.*M[eé]xico/ });
  await expect(timezoneField).toBeVisible();
  await capture("admin-organisation");

  await timezoneField.click();
  await expect(page.getByRole("searchbox")).toBeInViewport();
  await page.getByRole("searchbox").fill("mexico");
  await capture("admin-organisation-timezone");

  await page.getByRole("radio", { name: "Tijuana" }).click();
  await fillField(phone, t("manage.settings.pingRetentionDays.label"), "0");
  await getButton(phone, t("manage.settings.save")).click();
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await capture("admin-organisation-invalid");

  await network.failRequests("PATCH /organisation");
  await fillField(phone, t("manage.settings.pingRetentionDays.label"), "400");
  await getButton(phone, t("manage.settings.save")).click();
  await expect(page.getByText(t("common.saveFailed"))).toBeVisible();
  await capture("admin-editor-save-failed");
});
