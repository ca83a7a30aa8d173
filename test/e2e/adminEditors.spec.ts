import path from "node:path";

import { expect, INSIDE_ZONE, test } from "./support";
import {
  addProduct,
  addStore,
  addWorker,
  addZone,
  fillField,
  getButton,
  openCatalogue,
  selectOption,
} from "./support/adminSteps";
import { createVisitSteps } from "./support/visitSteps";
import { ROOT_DIRECTORY } from "../../scripts/paths";

const IMAGE_PATH = path.join(ROOT_DIRECTORY, "dev/demo-data/product-images/00412.png");

test("acceptance check 12: a worker sees the image that an admin uploaded for a product", async ({
  organisation,
  openPhone,
  t,
}) => {
  await addProduct(await openPhone(organisation.admin), t, {
    name: "Cola 600 ml",
    sku: "00412",
    image: IMAGE_PATH,
  });
  const productIds = (await organisation.api.listProducts()).data.items.map(({ id }) => id);
  const form = await organisation.createForm({
    fields: [{ key: "stock", label: "Stock", type: "product_list", productIds }],
  });
  const worker = await organisation.createWorker();
  const store = await organisation.createStore();
  await organisation.createSchedule(worker, [store]);

  const workerPhone = await openPhone(worker);
  const steps = createVisitSteps(workerPhone, t);
  await steps.openStop(store.name);
  await steps.checkIn();
  await steps.openRow(form.name);

  await expect(workerPhone.page.getByRole("textbox", { name: "Cola 600 ml" })).toBeVisible();
  const image = workerPhone.page.getByRole("img", { name: "Cola 600 ml" });
  await expect(image).toBeVisible();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});

test("a zone drawn around an existing store becomes its zone", async ({
  organisation,
  openPhone,
  t,
}) => {
  const { api, admin } = organisation;
  const phone = await openPhone(admin);

  await addStore(phone, t, { name: "Kiosco", position: INSIDE_ZONE });
  await addZone(phone, t, { name: "Centro" });

  const [zone] = (await api.listZones()).data.items;
  expect(zone?.polygon).toHaveLength(6);
  expect((await api.listStores()).data.items).toMatchObject([{ name: "Kiosco", zoneId: zone?.id }]);
});

test("a worker who is given a password can sign in", async ({
  organisation,
  openPhone,
  openApi,
  t,
}) => {
  const zone = await organisation.createZone();
  const worker = { name: "Diego Mora", email: "diego@example.com" };

  await addWorker(await openPhone(organisation.admin), t, { ...worker, zoneName: zone.name });

  const workerApi = await openApi(worker);
  expect((await workerApi.getCurrentUser()).data).toMatchObject({
    role: "worker",
    zoneId: zone.id,
  });
});

test("a user without a password is invited by mail", async ({
  organisation,
  openPhone,
  server,
  t,
}) => {
  const phone = await openPhone(organisation.admin);
  await openCatalogue(phone, t, "users");
  await getButton(phone, "Add user").click();
  await fillField(phone, "Full name", "Diego Mora");
  await fillField(phone, "E-mail", "diego@example.com");

  await getButton(phone, "Save user").click();

  await expect(phone.page.getByText("Invitation pending")).toBeVisible();
  await expect.poll(() => server.listMails()).toMatchObject([{ recipient: "diego@example.com" }]);
});

test("editing a user keeps their password", async ({ organisation, openPhone, openApi, t }) => {
  const supervisor = await organisation.createSupervisor();
  const worker = await organisation.createWorker();
  const phone = await openPhone(organisation.admin);
  await openCatalogue(phone, t, "users");
  await phone.page.getByRole("button", { name: worker.name }).click();
  await selectOption(phone, "Reports to", supervisor.name);

  await getButton(phone, "Save user").click();

  await expect(getButton(phone, "Add user")).toBeVisible();
  const workerApi = await openApi(worker);
  expect((await workerApi.getCurrentUser()).data.supervisorId).toBe(supervisor.id);
});

test("a deactivated zone can be reactivated", async ({ organisation, openPhone, t }) => {
  await organisation.createZone({ name: "Centro" });
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openCatalogue(phone, t, "zones");
  await page.getByRole("button", { name: "Centro" }).click();
  await getButton(phone, "More options").click();
  await getButton(phone, "Deactivate").click();
  await phone.dialog.pressConfirmButton();
  await expect(page.getByText("No zones yet")).toBeVisible();

  await page.getByRole("tab", { name: "Deactivated" }).click();
  await page.getByRole("button", { name: "Centro" }).click();
  await getButton(phone, "Reactivate").click();

  await expect(page.getByText("Currently deactivated")).toBeHidden();
  expect((await organisation.api.listZones()).data.items).toMatchObject([{ active: true }]);
});

test("saving scrolls to the message of an invalid field", async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await getButton(phone, "Organisation settings").click();
  await fillField(phone, "Keep locations for", "0");
  await fillField(phone, "Organisation name", "Sol Andina");

  await getButton(phone, "Save settings").click();

  await expect(phone.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});
