import { expect, INSIDE_ZONE, moveNorth, test } from "./support";
import { drawZone, fillField, getButton } from "../e2e/support/adminSteps";

test("zone editor", async ({ organisation, openPhone, capture, t }) => {
  for (const distanceM of [-2500, -600, 500, 1100]) {
    await organisation.createStore(moveNorth({ ...INSIDE_ZONE, lng: -99.143 }, distanceM));
  }
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await phone.openPath("/admin/zones/new");
  await expect(page.getByText(t("zones.hints.start"))).toBeVisible();
  await capture("zone-new");

  await drawZone(phone, t);
  await fillField(phone, t("zones.name"), "Roma–Condesa");
  await expect(page.getByText(t("zones.storeCount", { count: 3, number: 3 }))).toBeVisible();
  await capture("zone-drawn");

  const firstPoint = getButton(phone, t("zones.point", { number: 1 }));
  await firstPoint.click();
  await capture("zone-point-selected");

  await firstPoint.dragTo(getButton(phone, t("zones.point", { number: 4 })), {
    targetPosition: { x: 55, y: 10 },
    force: true,
  });
  await expect(page.getByText(t("zones.problems.selfIntersection"))).toBeVisible();
  await capture("zone-crossing");

  await getButton(phone, t("zones.options")).click();
  await expect(getButton(phone, t("zones.coordinates.title"))).toBeInViewport();
  await capture("zone-options");
  await getButton(phone, t("zones.coordinates.title")).click();
  await expect(getButton(phone, t("zones.coordinates.apply"))).toBeInViewport();
  await capture("zone-coordinates");
  await getButton(phone, t("zones.coordinates.apply")).click();

  await getButton(phone, t("zones.search.title")).click();
  await fillField(phone, t("zones.search.label"), "Atlantis");
  await getButton(phone, t("common.search")).click();
  await expect(page.getByText(t("common.noMatches.title"))).toBeVisible();
  await capture("zone-place-not-found");
});

test("editors without a map", async ({ organisation, openPhone, capture, t }) => {
  const phone = await openPhone(organisation.admin, { mapAvailable: false });
  await phone.openPath("/admin/zones/new");
  await expect(phone.page.getByText(t("zones.hints.noMap"))).toBeVisible();
  await capture("zone-no-map");

  await phone.openPath("/admin/stores/new");
  await getButton(phone, t("storeEditor.usePosition")).click();
  await expect(phone.page.getByRole("textbox", { name: t("storeEditor.radius") })).toBeInViewport();
  await capture("store-editor-no-map");
});

test("store editor", async ({ organisation, openPhone, capture, t }) => {
  await organisation.createZone();
  for (const chain of ["Mercadia", "Farmasol", "Súper Norte", "La Esquina"]) {
    await organisation.createStore({ chain });
  }
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await phone.openPath("/admin/stores/new");
  await expect(getButton(phone, "Farmasol")).toBeVisible();
  await capture("store-editor-new");

  await fillField(phone, t("storeEditor.name"), "Mercadia Durango");
  await fillField(phone, t("storeEditor.address"), "Atlantis 1");
  await getButton(phone, t("storeEditor.findAddress")).click();
  await expect(page.getByText(t("storeEditor.lookupFailed"))).toBeInViewport();
  await capture("store-editor-address-not-found");

  await getButton(phone, t("storeEditor.save")).click();
  await capture("store-editor-invalid");

  await fillField(phone, t("storeEditor.address"), "Durango 230");
  await getButton(phone, t("storeEditor.findAddress")).click();
  await expect(getButton(phone, t("storeEditor.pin.label"))).toBeInViewport();
  await capture("store-editor-geocoded");

  await page.getByRole("button", { name: t("storeEditor.zone.automatic") }).click();
  await expect(page.getByRole("radio", { name: "Centro" })).toBeInViewport();
  await capture("store-editor-zone-picker");
});

test("user editor", async ({ organisation, openPhone, capture, t }) => {
  const { supervisor } = await organisation.createTeam();
  const invitedUser = await organisation.createUser({ name: "Diego Mora", password: null });
  const formerUser = await organisation.createUser({ name: "Elena Cruz", active: false });
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await phone.openPath("/admin/users");
  await expect(page.getByText(t("users.invitation.pending"))).toBeVisible();
  await capture("admin-users-invited");

  await page.getByRole("button", { name: invitedUser.name }).click();
  await expect(getButton(phone, t("users.invitation.resend"))).toBeVisible();
  await capture("user-editor-invited");

  await phone.openPath(`/admin/users/${formerUser.id}`);
  await expect(getButton(phone, t("manage.reactivation.action"))).toBeVisible();
  await capture("user-editor-deactivated");

  await phone.openPath(`/admin/users/${supervisor.id}`);
  await getButton(phone, t("manage.deactivation.action")).click();
  await expect(phone.dialog.locator).toBeVisible();
  await capture("user-editor-deactivation");
  await phone.dialog.pressButton(t("common.cancel"));

  await phone.openPath("/admin/users/new");
  await page.getByRole("radio", { name: t("users.accessMethods.password.label") }).click();
  await fillField(phone, t("users.initialPassword.label"), "first-day");
  await capture("user-editor-password");

  await getButton(phone, t("users.save")).click();
  await capture("user-editor-invalid");

  await page.getByRole("button", { name: t("users.noSupervisor") }).click();
  await expect(page.getByRole("radio", { name: supervisor.name })).toBeInViewport();
  await capture("user-editor-supervisor-picker");
});

test("product editor", async ({ organisation, openPhone, capture, t }) => {
  await organisation.createProduct({ sku: "00412" });
  const phone = await openPhone(organisation.admin);
  await phone.openPath("/admin/products/new");
  await expect(getButton(phone, t("products.save"))).toBeVisible();
  await capture("product-editor-new");

  await fillField(phone, t("products.name"), "Agua mineral 1 L");
  await fillField(phone, t("products.sku"), "00412");
  await getButton(phone, t("products.image.camera")).click();
  await getButton(phone, t("camera.shutter")).click();
  await getButton(phone, t("camera.usePhoto")).click();
  await getButton(phone, t("products.save")).click();
  await expect(phone.page.getByText(t("errors.codes.duplicate_sku"))).toBeVisible();
  await capture("product-editor-duplicate-sku");
});
